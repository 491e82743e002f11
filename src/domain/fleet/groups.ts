import { looseText } from '../common/fields';
import { compareKeys } from '../common/lists';
import type { Vehicle } from '../records/vehicle';
import { sortKeyOf } from './nameOrder';

/** "North depot" and "north-depot" are one group, whoever typed or imported them. */
export const groupKeyOf = (group: string): string => looseText(group) || group.trim();

/** The groups in use, by name, each in the spelling that comes first. */
export function groupsOf(vehicles: Iterable<Pick<Vehicle, 'group'>>): string[] {
  const groups = new Map<string, string>();
  for (const group of new Set(Array.from(vehicles, (vehicle) => vehicle.group))) {
    if (group !== '' && !groups.has(groupKeyOf(group))) groups.set(groupKeyOf(group), group);
  }
  return [...groups.values()].sort((a, b) => compareKeys(sortKeyOf(a), sortKeyOf(b)));
}
