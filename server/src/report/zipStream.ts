import { pipeline } from 'node:stream';
import { crc32, createDeflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

export type TextFile = [path: string, pieces: AsyncIterable<string> | string[]];

const DEFLATED = 8;

/** The format counts its bytes in 32 bits. */
const MOST_BYTES = 2 ** 32 - 1;

/** A zip archive that is made only as fast as it is read. Node deflates it, off the event loop. */
export async function* zipStream(files: AsyncIterable<TextFile>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  let totalBytes = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    totalBytes += bytes.length;
    if (totalBytes > MOST_BYTES) throw new Error('A zip archive holds at most 4 GB');
    ready.push(bytes);
  });

  for await (const [filename, pieces] of files) {
    const entry: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATED };
    async function* counted(): AsyncGenerator<Buffer> {
      for await (const piece of pieces) {
        const bytes = Buffer.from(piece);
        entry.size += bytes.length;
        entry.crc = crc32(bytes, entry.crc);
        yield bytes;
      }
    }
    zip.add(entry);
    // A failure destroys the last stream, and so ends this loop with it.
    for await (const bytes of pipeline(counted, createDeflateRaw({ level: 3 }), () => undefined)) {
      entry.ondata!(null, bytes, false);
      yield* ready.splice(0);
    }
    entry.ondata!(null, new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
