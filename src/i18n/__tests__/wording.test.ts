import { expect, test, vi } from 'vitest';
import { wordingFor, wordingForPhone } from '../wording';

test.each([
  [null, ['fr-FR', 'it-CH', 'en-GB'], 'it-CH'],
  [null, ['ja-JP'], 'en'],
  ['de', ['en-US'], 'de'],
  ['en', ['de-AT', 'en-GB'], 'en-GB'],
] as const)(
  'with the choice %s on a phone set to %j, the locale is %s',
  (chosen, phone, locale) => {
    expect(wordingForPhone(chosen, phone).locale).toBe(locale);
  },
);

test.each([
  ['en', ['1 vehicle', '10,000 vehicles', '1 day ago', '12.60 V', 'Mar 4, 2027']],
  ['de', ['1 Fahrzeug', '10.000 Fahrzeuge', 'vor 1 Tag', '12,60 V', '4. März 2027']],
  ['it', ['1 veicolo', '10.000 veicoli', '1 giorno fa', '12,60 V', '4 mar 2027']],
] as const)('%s has its own plurals, decimals and dates', (language, expected) => {
  const { common, ago, format } = wordingFor(language);
  const texts = [
    common.vehicles(1),
    common.vehicles(10_000),
    ago.days(1),
    format.volts(12_600),
    format.date('2027-03-04'),
  ];
  expect(texts.map((text) => text.replace('\u00a0', ' '))).toEqual(expected);
});

test('-18 °C is 0 °F, without a minus', () => {
  expect(wordingFor('en').format.temperature(-18, 'fahrenheit')).toBe('0\u00a0°F');
});

test('the dictionaries load no schema, which the first screen would wait for', async () => {
  const loadZod = vi.fn(() => vi.importActual('zod'));
  vi.resetModules();
  vi.doMock('zod', loadZod);
  await import('../dictionaries');
  expect(loadZod).not.toHaveBeenCalled();
});
