import { expect, test } from 'vitest';
import { matchesCatalogEntry, searchCatalog } from '../matchCatalog';
import { modelsIn, suggestModels, suggestNames } from '../suggestNames';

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
  ["Lion's City*", 'Lion’s City', 2010, true],
  ["Lion's City*", 'lions city G', 2010, true],
  ['ID.3', 'ID 3', 2010, true],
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

const BMW = [
  { ...entry, make: 'BMW', modelPattern: '3 Series', kitFits: false },
  { ...entry, make: 'BMW', modelPattern: '3 Series' },
  { ...entry, make: 'BMW', modelPattern: 'X3*' },
  { ...entry, make: 'BMW', modelPattern: 'Z1', yearTo: 2005 },
];

test.each(['320d', '3er'])(
  "a BMW %s is offered the 3 Series, and shown that year's models",
  (model) => {
    expect(suggestModels(BMW, model)).toEqual(['3 Series']);
    const { entries, sameMake } = searchCatalog(BMW, { make: 'bmw', model, year: 2010 });
    expect([entries, modelsIn(sameMake!)]).toEqual([
      [],
      [
        { name: '3 Series', kitFits: false },
        { name: 'X3', kitFits: true },
      ],
    ]);
  },
);

test.each([
  ['', ['3 Series', 'X3', 'Z1']],
  ['3', ['3 Series', 'X3']],
  ['3 series', []],
  ['X3 xDrive', []],
])('the models suggested for "%s" are %j', (typed, names) => {
  expect(suggestModels(BMW, typed)).toEqual(names);
});

test('names that begin with the typed text come first', () => {
  expect(suggestNames(['Nissan', 'Fiat', 'Škoda'], 's')).toEqual(['Škoda', 'Nissan']);
});
