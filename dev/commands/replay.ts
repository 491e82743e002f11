import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { VEHICLE_TYPES } from '../../src/domain/records/vehicleFields';
import { parseFrameFile } from '../../test/fakes/frames';
import { replayFrames, type ReplayOptions } from './replayFrames';

function readArguments(): { files: string[]; options: ReplayOptions } {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { type: { type: 'string', default: 'car' }, smart: { type: 'boolean' } },
    });
    return {
      files: z.array(z.string()).min(1).parse(positionals),
      options: { type: z.enum(VEHICLE_TYPES).parse(values.type), smart: values.smart },
    };
  } catch {
    console.error(
      `Usage: npm run -s replay -- [--type ${VEHICLE_TYPES.join('|')}] [--smart] FILE...`,
    );
    process.exit(2);
  }
}

const { files, options } = readArguments();
for (const file of files) {
  try {
    const report = await replayFrames(parseFrameFile(await readFile(file, 'utf8')), options);
    console.log(JSON.stringify({ file, ...report }));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
