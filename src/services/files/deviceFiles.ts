import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from './fileExchange';

export const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');
const pickedCopiesFolder = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

function emptyExport(fileName: string): File {
  const file = new File(exportsFolder(), fileName);
  file.create({ overwrite: true, intermediates: true });
  return file;
}

export const deviceFiles: FileExchange = {
  async pickSpreadsheet() {
    // Any type: Android's providers label CSV in many ways, and the content is checked anyway.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, read: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    const file = emptyExport(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  startFile(fileName, mimeType) {
    const file = emptyExport(fileName);
    const handle = file.open();
    return {
      append: (bytes) => handle.writeBytes(bytes),
      share() {
        handle.close();
        return shareAsync(file.uri, { mimeType });
      },
      discard() {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },

  forgetCopies() {
    for (const folder of [exportsFolder(), pickedCopiesFolder()]) {
      if (folder.exists) folder.delete();
    }
  },
};
