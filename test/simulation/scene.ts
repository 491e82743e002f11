import type { Vehicle } from '../../src/domain/records/vehicle';
import type { SimStep } from './schedule';
import type { SimPhone } from './simPhone';
import type { World } from './world';

/** What one step acts on. */
export interface Scene extends Omit<SimStep, 'phone' | 'vehicle'> {
  world: World;
  phone: SimPhone;
  vehicle: Vehicle | undefined;
  /** Counts the steps, and makes their texts and voltages differ. */
  count: number;
}

export const oneOf = <Item>(items: readonly Item[], choice: number): Item | undefined =>
  items[choice % items.length];
