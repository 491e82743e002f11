import { expect, test } from 'vitest';
import { matchesCatalogEntry } from '../matchCatalog';

const entry = {
  id: '',
  make: 'Citroën',
  yearFrom: 2004,
  yearTo: 2018,
  batteryCode: 'L2',
  kitFits: true,
};

test.each([
  ['C4', 'c 4', 2004, true],
  ['C4', 'C4 Picasso', 2010, false],
  ['C4*', 'C4-Picasso', 2018, true],
  ['*Élysée', 'c elysee', 2010, true],
  ['C4*', 'Grand C4', 2010, false],
  ['C4 1.6 (*)', 'C4 1.6 (HDi)', 2010, true],
  ['C4 1.6', 'C4 126', 2010, false],
  ['C4', '*', 2010, false],
  ['C4', 'C4', 2003, false],
  ['C4', 'C4', 2019, false],
])('pattern %s, model %s of %i: %s', (modelPattern, model, year, matches) => {
  expect(matchesCatalogEntry({ ...entry, modelPattern }, { make: ' CITROEN', model, year })).toBe(
    matches,
  );
});

test('VW is Volkswagen', () => {
  const golf = { ...entry, make: 'Volkswagen', modelPattern: 'Golf' };
  expect(matchesCatalogEntry(golf, { make: 'VW', model: 'Golf', year: 2010 })).toBe(true);
});
