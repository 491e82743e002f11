import type { OutgoingFile } from '../services/files/fileExchange';
import { Unreachable } from './api/apiClient';
import { StorageFull } from './storage/accountStorage';

/** Writes a download to the file as it arrives. One that breaks off leaves no half file behind. */
export async function saveDownload(
  download: ReadableStream<Uint8Array>,
  file: OutgoingFile,
  onProgress: (savedBytes: number) => void,
): Promise<void> {
  const reader = download.getReader();
  const nextPiece = (): Promise<Uint8Array | undefined> =>
    reader.read().then(
      ({ value }) => value,
      (cause: unknown) => Promise.reject(new Unreachable(false, { cause })),
    );

  let savedBytes = 0;
  try {
    for (let piece = await nextPiece(); piece; piece = await nextPiece()) {
      file.append(piece);
      onProgress((savedBytes += piece.length));
    }
  } catch (cause) {
    file.discard();
    if (cause instanceof Unreachable) throw cause;
    await Promise.allSettled([reader.cancel()]);
    throw new StorageFull({ cause });
  }
}
