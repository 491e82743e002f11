import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/run/expoCli';

export const RELEASE_API_URL = 'https://api.cranklight.test';

/** Hermes' compiler has no build for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export async function runExpo(
  args: string[],
  { cwd = '.', apiUrl = RELEASE_API_URL } = {},
): Promise<void> {
  const env = { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' as const, EXPO_PUBLIC_API_URL: apiUrl };
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], { cwd, env });
}

export async function inScratchFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = mkdtempSync(join(tmpdir(), 'cranklight-'));
  return work(folder).finally(() => rmSync(folder, { recursive: true }));
}

/** Exports the production entry, and returns the path of its bundle. */
export async function exportPhoneBundle(
  folder: string,
  platform: 'android' | 'ios',
  ...flags: string[]
): Promise<string> {
  await runExpo([
    'export',
    '--platform',
    platform,
    '--output-dir',
    folder,
    ...flags,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  return join(
    folder,
    JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata[platform].bundle,
  );
}
