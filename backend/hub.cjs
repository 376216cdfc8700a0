// Runs the operator's commands: from source where the development tools are installed, so that a checkout
// never runs an outdated build, and otherwise from the build.
const { existsSync } = require('node:fs');
const path = require('node:path');

const builtEntry = path.join(__dirname, 'dist/hub-cli.js');

if (existsSync(path.join(__dirname, '../node_modules/tsx'))) {
  require('tsx/cjs');
  require('./src/hub-cli.ts');
} else if (existsSync(builtEntry)) {
  require(builtEntry);
} else {
  console.error('The hub is not built. Run "npm ci" and "npm run build" first.');
  process.exitCode = 1;
}
