/** Text as people mean it when they compare: without case, accents, spaces or hyphens. */
export function looseText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s\u200b\u2010-\u2015-]/g, '')
    .toLowerCase();
}
