import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** An empty folder for a test file, deleted after its last test. */
export function folderForSuite(): string {
  const folder = mkdtempSync(join(tmpdir(), 'cranklight-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
