import { createProgram } from './cli/program';
import { runEntryPoint } from './entry-point';
import { loadEnvFile } from './env-file';

loadEnvFile();
runEntryPoint(async () => {
  // npm runs a script in the repository root, but file arguments are relative to where it was called.
  const { npm_lifecycle_event: scriptName, INIT_CWD: callerDirectory } = process.env;
  if (scriptName === 'hub' && callerDirectory) process.chdir(callerDirectory);
  await createProgram().parseAsync();
});
