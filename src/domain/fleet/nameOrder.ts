/** Sorts Van 2 before Van 10 and Öl beside Ol, far quicker on a phone than a collator would. */
export function nameKeyOf(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export function compareKeys<Key extends string | number>(a: Key, b: Key): number {
  return a < b ? -1 : Number(a > b);
}
