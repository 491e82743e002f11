type Counted = (count: number, one: string, many: string) => string;

/** Counts with their nouns. English, German and Italian all keep the singular for exactly one. */
function countsIn<Noun extends string>(
  locale: string,
  nouns: Record<Noun, [one: string, many: string]>,
): { counted: Counted } & Record<Noun, (count: number) => string> {
  const counted: Counted = (count, one, many) =>
    `${count < 1000 ? count : count.toLocaleString(locale)} ${count === 1 ? one : many}`;
  const counters = Object.entries<[string, string]>(nouns).map(([noun, forms]) => [
    noun,
    (count: number) => counted(count, ...forms),
  ]);
  return { counted, ...Object.fromEntries(counters) };
}

export const english = countsIn('en', { vehicles: ['vehicle', 'vehicles'], days: ['day', 'days'] });

export const german = countsIn('de', {
  vehicles: ['Fahrzeug', 'Fahrzeuge'],
  vehiclesDative: ['Fahrzeug', 'Fahrzeugen'],
  daysDative: ['Tag', 'Tagen'],
});

export const italian = countsIn('it', {
  vehicles: ['veicolo', 'veicoli'],
  days: ['giorno', 'giorni'],
});
