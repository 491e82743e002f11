import { parkingPlanAt } from '../forecast/parked';
import { activityOf } from '../readings/activity';
import { SAME_VISIT_MS } from '../readings/followActivity';
import { answerEngineOff } from '../readings/observeReadings';
import { currentReading } from '../records/battery';
import type { CheckFigures, ParkingChoice } from '../records/batteryCare';
import type { Vehicle } from '../records/vehicle';

export function planParking(vehicle: Vehicle, choice: ParkingChoice, at: number): Vehicle {
  const { battery } = vehicle;
  const drivenSince = activityOf(battery).engineAt > at + SAME_VISIT_MS;
  if (drivenSince || at < (battery.parking?.changedAt ?? 0)) return vehicle;

  const before = parkingPlanAt(battery, at);
  // A new date must not hide that the charger has failed.
  const peakPct = before?.lookInDays ? before.peakPct : (currentReading(battery)?.socPct ?? 0);
  const parking = { ...choice, from: before?.from ?? at, changedAt: at, peakPct };
  const planned = { ...vehicle, battery: { ...battery, parking } };
  // With a charger on it, a high voltage must not pass for a drive.
  return choice.lookInDays && !battery.engineKnown ? answerEngineOff(planned, at) : planned;
}

export function endParking(vehicle: Vehicle, at: number): Vehicle {
  const { parking, ...battery } = vehicle.battery;
  return parking && parking.changedAt <= at ? { ...vehicle, battery } : vehicle;
}

/** Keeps a guided check, and the one before it to compare with. */
export function saveCheck(vehicle: Vehicle, figures: CheckFigures, at: number): Vehicle {
  const { battery } = vehicle;
  const checks = [...(battery.checks ?? []), { ...figures, at }].sort((a, b) => a.at - b.at);
  return { ...vehicle, battery: { ...battery, checks: checks.slice(-2) } };
}
