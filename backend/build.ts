import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: [
    'src/server.ts',
    'src/request-worker.ts',
    'src/job-worker.ts',
    'src/push-worker.ts',
    'src/hub-cli.ts',
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The domain package is TypeScript source, so it is compiled in together with its own dependencies.
  external: Object.keys(dependencies).filter((name) => name !== '@stammweg/domain'),
  logLevel: 'warning',
});
