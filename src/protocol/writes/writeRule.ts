import type { z } from 'zod';
import type { Right } from '../../domain/access/rights';
import type { Authorship } from '../../domain/records/profile';
import type { Reading } from '../../domain/records/reading';
import type { Vehicle } from '../../domain/records/vehicle';

export interface WriteScene extends Authorship {
  /** What to add to a time by the phone's clock, to get the server's. */
  shiftMs: number;
  /** The sensor whose frames the write came from. */
  sensorId: string | undefined;
  /** The times that history holds around the write's readings. A phone does not know them. */
  storedAt: readonly number[];
}

export interface WriteOutcome {
  /** Null once it is deleted. */
  vehicle: Vehicle | null;
  /** The readings that history gains, oldest first. */
  kept: Reading[];
}

export interface WriteShape<Data> {
  data: (currentYear: number) => z.ZodType<Data>;
  /** The first protocol whose servers understand all of this data. Without it, that is 1. */
  needs?(data: NoInfer<Data>): number;
}

/** All that one type of write is: what it carries, who may make it, and what it does. */
export interface WriteRule<Data> extends WriteShape<Data> {
  right: Right;
  /** Throws a Refusal. */
  apply(vehicle: Vehicle, data: NoInfer<Data>, scene: WriteScene): Vehicle | WriteOutcome;
}

/** Ties the type of a rule's data to its schema. */
export function writeRule<Data>(rule: WriteRule<Data>): WriteRule<Data> {
  return rule;
}
