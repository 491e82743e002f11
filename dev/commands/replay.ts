import { readFile } from 'node:fs/promises';
import { parseFrameFile } from '../../test/fakes/frames';
import { replayFrames } from './replayFrames';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    const report = await replayFrames(parseFrameFile(await readFile(file, 'utf8')));
    console.log(JSON.stringify({ file, ...report }));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
