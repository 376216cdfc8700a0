import { execFile } from 'node:child_process';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createScenario } from '../support/scenario';
import { REPOSITORY_ROOT } from '../support/test-database';
import { startTestDevice, type TestDevice } from '../support/test-device';
import { startTestHub, type TestHub } from '../support/test-hub';
import {
  getFixturePaths,
  readDeviceContents,
  readHubContents,
  type FixtureManifest,
} from './fixture-contents';
import { createFixtureWork } from './fixture-work';

/** The job queue migrates its own schema, and its jobs would fall due while a test reads the orders. */
const DUMP_OPTIONS = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema=graphile_worker'];

/** Comments, psql commands, and settings that an older server may not know. */
const UNPORTABLE_DUMP_LINES = /^(--|\\|SET ).*\n+/gm;

async function dumpDatabase(databaseUrl: string) {
  const { stdout } = await promisify(execFile)('pg_dump', [...DUMP_OPTIONS, `--dbname=${databaseUrl}`]);
  return stdout.replace(UNPORTABLE_DUMP_LINES, '');
}

/** Returns the paths of the files, relative to `outputDirectory`. */
async function writeDeviceFiles(device: TestDevice, outputDirectory: string) {
  const relativePaths = device.listDocumentUris().map((uri) => uri.slice(device.documentsDirectory.length));
  for (const relativePath of relativePaths) {
    const filePath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, device.files.get(device.documentsDirectory + relativePath)!);
  }
  return relativePaths;
}

async function writeFixtures(hub: TestHub, version: string) {
  const scenario = await createScenario(hub);
  const { dispatcher } = scenario.users;
  const device = await startTestDevice(scenario, dispatcher);
  try {
    await createFixtureWork(hub, scenario, device);
    const dump = await dumpDatabase(hub.environment.DATABASE_URL);

    const paths = getFixturePaths(version);
    await rm(paths.directory, { recursive: true, force: true });
    await cp(hub.environment.MEDIA_DIRECTORY, paths.hubMedia, { recursive: true });
    await writeFile(paths.hubDump, dump);
    device.database.run('VACUUM INTO ?', paths.deviceDatabase);

    const createdAt = new Date().toISOString();
    const manifest: FixtureManifest = {
      createdAt,
      credentials: { email: dispatcher.email, password: scenario.password },
      deviceFilePaths: await writeDeviceFiles(device, paths.deviceDocuments),
      hub: await readHubContents(await scenario.getSession(dispatcher)),
      device: await readDeviceContents(device, createdAt),
    };
    await writeFile(paths.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
    console.log(`Wrote ${paths.directory}`);
  } finally {
    device.dispose();
  }
}

async function runCommand() {
  const { version } = JSON.parse(await readFile(path.join(REPOSITORY_ROOT, 'package.json'), 'utf8'));
  const hub = await startTestHub();
  await writeFixtures(hub, version).finally(hub.stop);
}

void runCommand();
