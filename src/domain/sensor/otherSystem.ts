import { FAULT_HOLD_MS } from '../alerts/alertRules';
import { isSystemStated } from '../readings/systemVolts';
import type { Vehicle } from '../records/vehicle';
import { systemShownBy, systemVoltsOf } from '../records/voltageLimits';
import type { Frame } from './frame';

/** Since when the frames have shown 24 V on a 12 V vehicle, or the reverse. */
export function otherSystemSince(
  previous: { otherSystemSince: number | null } | null,
  frame: Frame,
  vehicle: Vehicle,
  at: number,
): number | null {
  const { type, systemVolts, battery } = vehicle;
  const shown = systemShownBy(frame);
  if (!shown || !systemVolts || shown === systemVolts || isSystemStated(vehicle)) return null;
  if (previous) return previous.otherSystemSince ?? at;
  // An unusual system that the last reading did not bear out either needs no further proof.
  const borneOut = !battery.latest || systemShownBy(battery.latest) === systemVolts;
  return borneOut || shown !== systemVoltsOf({ type, systemVolts: null }) ? at : at - FAULT_HOLD_MS;
}
