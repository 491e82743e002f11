import { beforeEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { failureOf } from '../../../data/failureOf';
import { saveDownload } from '../../../data/saveDownload';
import { deviceFiles, exportsFolder } from '../deviceFiles';

// The libraries' own JavaScript runs. Below it is the in-memory disk that expo-file-system ships.
const mockPicker = jest.fn<(options: object) => Promise<object>>();
const mockShareSheet = jest.fn();
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: (options: object) => mockPicker(options),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  shareAsync: (...given: unknown[]) => mockShareSheet(...given),
}));

const sharedFile = () => new File(mockShareSheet.mock.lastCall![0] as string);

beforeEach(() => deviceFiles.forgetCopies());

function pickCopyOf(name: string, text: string) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  copy.create({ intermediates: true });
  copy.write(text);
  mockPicker.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

function downloadOf(...pieces: (number[] | Error)[]) {
  return new ReadableStream<Uint8Array>({
    pull(stream) {
      const piece = pieces.shift();
      if (piece instanceof Error) stream.error(piece);
      else if (piece) stream.enqueue(new Uint8Array(piece));
      else stream.close();
    },
  });
}

test('a picked file tells its name and size, and gives its bytes', async () => {
  pickCopyOf('Fuhrpark März.csv', 'Büs');
  const { name, sizeBytes, read } = (await deviceFiles.pickSpreadsheet())!;
  expect([name, sizeBytes, [...(await read())]]).toEqual([
    'Fuhrpark März.csv',
    4,
    [66, 195, 188, 115],
  ]);
  expect(mockPicker.mock.lastCall).toMatchObject([{ type: ['*/*'], copyToCacheDirectory: true }]);
});

test('a cancelled picker gives no file', async () => {
  mockPicker.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await deviceFiles.pickSpreadsheet()).toBeNull();
});

test('a second export of the day replaces the first', async () => {
  await deviceFiles.shareCsv('fleet.csv', 'a longer first one');
  await deviceFiles.shareCsv('fleet.csv', 'Büs');
  expect(await sharedFile().text()).toBe('Büs');
  expect(mockShareSheet.mock.lastCall![1]).toMatchObject({ mimeType: 'text/csv' });
});

test('a download reaches the disk piece by piece, and is shared whole', async () => {
  const file = deviceFiles.startFile('data.xlsx', 'application/zip');
  const sizesOnDisk: number[] = [];
  await saveDownload(downloadOf([1, 2], [3]), file, () =>
    sizesOnDisk.push(new File(exportsFolder(), 'data.xlsx').size),
  );
  await file.share();
  expect(sizesOnDisk).toEqual([2, 3]);
  expect([...(await sharedFile().bytes())]).toEqual([1, 2, 3]);
});

test.each(['offline', 'storageFull'])(
  'a download that fails as %s leaves no half file',
  async (failure) => {
    const file = deviceFiles.startFile('data.xlsx', 'application/zip');
    if (failure === 'storageFull') {
      file.append = () => {
        throw new Error('No space left on device');
      };
    }
    const saving = saveDownload(
      downloadOf([1], new Error('Connection lost')),
      file,
      () => undefined,
    );
    expect(await saving.catch(failureOf)).toBe(failure);
    expect(exportsFolder().list()).toEqual([]);
  },
);

test('signing out leaves neither picked copies nor exports', async () => {
  const copy = pickCopyOf('fleet.csv', 'Van');
  await deviceFiles.shareCsv('fleet.csv', 'Van');
  deviceFiles.forgetCopies();
  expect([copy.exists, sharedFile().exists]).toEqual([false, false]);
});
