import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import {
  exportPhoneBundle,
  inScratchFolder,
  shippedPackages,
  sourcesOf,
} from '../../test/support/phoneBuild';

const LIST = 'assets/licences.json';

const sources: string[] = [];
for (const platform of ['android', 'ios'] as const) {
  await inScratchFolder(async (folder) => {
    const bundle = await exportPhoneBundle(folder, platform, '--source-maps', '--no-bytecode');
    sources.push(...sourcesOf(bundle).sources);
  });
}

// Most licences differ only in their first lines, so each paragraph is stored once.
const paragraphs: string[] = [];
function numberOf(paragraph: string): number {
  return paragraphs.includes(paragraph)
    ? paragraphs.indexOf(paragraph)
    : paragraphs.push(paragraph) - 1;
}

function noticeIn(folder: string): number[] {
  return readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .flatMap((file) => readFileSync(join(folder, file), 'utf8').split(/\n\s*\n/))
    .flatMap(
      (paragraph) =>
        paragraph
          .replace(/[=-]{4,}/g, '')
          .replace(/\s+/g, ' ')
          .trim() || [],
    )
    .map(numberOf);
}

const described = shippedPackages(sources)
  .sort()
  .map((folder) => {
    const { name, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
    return [name as string, { licence: license as string, notice: noticeIn(folder) }] as const;
  });
const packages = Object.fromEntries(described.sort(([a], [b]) => a.localeCompare(b, 'en')));

const style = { ...(await resolveConfig(LIST)), filepath: LIST };
writeFileSync(LIST, await format(JSON.stringify({ packages, paragraphs }), style));
console.log(`${LIST} lists ${Object.keys(packages).length} packages.`);
