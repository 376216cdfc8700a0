import { exportWebBuild } from './web-build';

export default async function setUpBrowserTests() {
  await exportWebBuild();
}
