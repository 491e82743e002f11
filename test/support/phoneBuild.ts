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
  { cwd = '.', apiUrl = RELEASE_API_URL, settings = {} } = {},
): Promise<void> {
  const env = {
    ...EXPO_ENVIRONMENT,
    NODE_ENV: 'production' as const,
    EXPO_PUBLIC_API_URL: apiUrl,
    ...settings,
  };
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

/** The paths and the texts of what went into a bundle that was exported with `--source-maps`. */
export function sourcesOf(bundle: string): Record<'sources' | 'sourcesContent', string[]> {
  return JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
}

/** The folders of the packages in a bundle, and of the app's dependencies, which may be native alone. */
export function shippedPackages(sources: readonly string[]): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const bundled = sources.flatMap(
    (path) => /(node_modules\/(@[^/]+\/)?[^/]+\/)+/.exec(path)?.[0] ?? [],
  );
  return [
    ...new Set([...bundled, ...Object.keys(dependencies).map((name) => `node_modules/${name}/`)]),
  ];
}
