import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import accounts from '@stammweg/dev/accounts.json';
import { REPOSITORY_ROOT } from '@stammweg/dev/launcher/environment';
import { runExpoCommand } from '@stammweg/dev/launcher/expo-cli';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const HUB_URL = 'https://hub.release.example';
const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'stammweg-bundles-'));

function exportBundles(hubUrl: string) {
  return runExpoCommand(
    path.join(REPOSITORY_ROOT, 'frontend'),
    ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory],
    { EXPO_PUBLIC_HUB_URL: hubUrl, EXPO_NO_DOTENV: '1' },
  );
}

function readBundle(platform: string): { code: string; sourceFiles: string[] } {
  const readOutput = (file: string) => readFileSync(path.join(outputDirectory, file), 'utf8');
  const bundleFile = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
  return { code: readOutput(bundleFile), sourceFiles: JSON.parse(readOutput(`${bundleFile}.map`)).sources };
}

beforeAll(() => exportBundles(HUB_URL));
afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('holds modules of the frontend and domain workspaces only', () => {
    const workspaceNames = readBundle(platform)
      .sourceFiles.map((file) => /^\/?(frontend|domain|backend|dev|test)\//.exec(file)?.[1])
      .filter(Boolean);

    expect(new Set(workspaceNames)).toEqual(new Set(['frontend', 'domain']));
  });

  test('holds no browser library', () => {
    const { sourceFiles } = readBundle(platform);

    expect(
      sourceFiles.filter((file) => /node_modules\/(leaflet|react-dom|react-native-web)\//.test(file)),
    ).toEqual([]);
  });

  test('holds no sample login', () => {
    const { code } = readBundle(platform);
    const loginValues = accounts.flatMap(({ email, password }) => [email, password]);

    expect(loginValues.filter((value) => code.includes(value))).toEqual([]);
  });

  test('holds the URL in EXPO_PUBLIC_HUB_URL', () => {
    expect(readBundle(platform).code.includes(HUB_URL)).toBe(true);
  });
});

test('an export with an http:// hub URL is refused', async () => {
  await expect(exportBundles('http://hub.release.example')).rejects.toThrow('must start with https://');
});
