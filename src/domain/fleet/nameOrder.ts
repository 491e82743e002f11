import { compareKeys } from '../common/lists';

/** Sorts Van 2 before Van 10 and Öl beside Ol, far quicker on a phone than a collator would. */
export function sortKeyOf(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

export function sortedByName<Named extends { name: string }>(items: Iterable<Named>): Named[] {
  return Array.from(items, (item) => ({ item, key: sortKeyOf(item.name) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ item }) => item);
}
