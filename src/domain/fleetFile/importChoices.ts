import { z } from 'zod';
import { VEHICLE_TYPES, type VehicleType } from '../records/vehicleFields';
import type { DateOrder } from '../spreadsheet/dates';
import { FLEET_COLUMNS, type ColumnRoles } from './fleetColumns';

export const TYPE_ANSWERS = [...VEHICLE_TYPES, 'leaveOut'] as const;
export type TypeAnswer = (typeof TYPE_ANSWERS)[number];

/** All that the user has said about a file. What they have not said is guessed, or asked. */
export interface ImportChoices {
  /** By a table's `layout`. */
  roles: ReadonlyMap<string, ColumnRoles>;
  /** By the word's `looseText`. */
  typeWords: ReadonlyMap<string, TypeAnswer>;
  /** Whether to import a sheet, by its name. */
  sheets: ReadonlyMap<string, boolean>;
  /** The id of the vehicle that a row is about, or null for a new one, by the row's `key`. */
  matches: ReadonlyMap<string, string | null>;
  assumedType: VehicleType;
  dateOrder?: DateOrder;
}

export const NO_CHOICES: ImportChoices = {
  roles: new Map(),
  typeWords: new Map(),
  sheets: new Map(),
  matches: new Map(),
  assumedType: 'car',
};

/** The answers with one more, which comes last. */
export function withAnswer<Answer>(
  answers: ReadonlyMap<string, Answer>,
  key: string,
  answer: Answer,
): ReadonlyMap<string, Answer> {
  return new Map([...answers].filter(([other]) => other !== key)).set(key, answer);
}

/** The choices that hold for the next file too, as they are stored. */
export const importHabitsSchema = z.object({
  roles: z.array(z.tuple([z.string(), z.array(z.enum(FLEET_COLUMNS).nullable()).readonly()])),
  typeWords: z.array(z.tuple([z.string(), z.enum(TYPE_ANSWERS)])),
});
type ImportHabits = z.infer<typeof importHabitsSchema>;

const LAYOUTS_KEPT = 20;
const TYPE_WORDS_KEPT = 200;

export function habitsOf({ roles, typeWords }: ImportChoices): ImportHabits {
  return {
    roles: [...roles].slice(-LAYOUTS_KEPT),
    typeWords: [...typeWords].slice(-TYPE_WORDS_KEPT),
  };
}

export function choicesFrom(habits: ImportHabits | null): ImportChoices {
  return { ...NO_CHOICES, roles: new Map(habits?.roles), typeWords: new Map(habits?.typeWords) };
}
