import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { exitWithReason } from '../../server/src/exitWithReason';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const chosenPath: string | undefined = process.env.CHROMIUM_PATH;
  const onPath = String(process.env.PATH)
    .split(delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => join(folder, name)));
  const executablePath =
    (chosenPath ? [chosenPath] : onPath).find((path) => existsSync(path)) ??
    exitWithReason('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
