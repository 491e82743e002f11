import { expect, test } from 'vitest';
import { STORY_START, VehicleStory } from '../../../../test/support/vehicleStory';
import { DAY_MS } from '../../common/time';

const note = (story: VehicleStory, at: number, seenAt: number, text: string) =>
  story.write(at, 'alert.note', { type: 'lowCharge', seenAt: STORY_START + seenAt, text });
const notesOf = ({ vehicle }: VehicleStory) =>
  vehicle.alerts.map(({ notes }) => notes.map(({ text }) => text));

test('a note lands on the alert that its writer saw, though a newer one has opened since', () => {
  const story = new VehicleStory().read(0, { socPct: 40 }).acknowledge(1, 'lowCharge');
  story.read(2 * DAY_MS, { socPct: 30 });
  expect(notesOf(note(story, 2, 0, 'Charged overnight'))).toEqual([[], ['Charged overnight']]);
});

test("a person's later note replaces their earlier one in any order of arrival, or removes it", () => {
  const story = new VehicleStory().read(0, { socPct: 40 });
  expect(notesOf(note(note(story, 3, 0, 'Second'), 2, 0, 'First'))).toEqual([['Second']]);
  expect(notesOf(note(story, 4, 0, ''))).toEqual([[]]);
});
