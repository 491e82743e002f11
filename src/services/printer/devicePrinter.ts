import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { exportsFolder } from '../files/deviceFiles';
import type { Printer } from './printer';

/** In points. The library's default is US Letter. */
const A4 = { width: 595, height: 842 };

export const devicePrinter: Printer = {
  async sharePdf(fileName, html) {
    const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
    const named = new File(exportsFolder(), fileName);
    exportsFolder().create({ idempotent: true });
    await printed.move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
