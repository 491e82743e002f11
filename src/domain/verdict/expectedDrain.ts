import { SELF_DISCHARGE_PCT } from '../forecast/drainRate';
import {
  forecastAlong,
  forecastOf,
  type DrainCourse,
  type DrainForecast,
} from '../forecast/forecast';
import { isChargerOff, parkingPlanAt, wasLaidUp } from '../forecast/parked';
import { activityOf } from '../readings/activity';
import { currentReading } from '../records/battery';
import type { DrainRate } from '../records/drain';
import type { Vehicle } from '../records/vehicle';
import type { VehicleType } from '../records/vehicleFields';

const TYPICAL_CAPACITY_AH: Record<VehicleType, number> = {
  car: 65,
  camper: 95,
  truck: 170,
  bus: 200,
};
const TYPICAL_DRAW_MA = { low: 15, likely: 30, high: 50 };
/** What a vehicle in use that was never read is taken to hold. */
const TYPICAL_CHARGE_PCT = 80;

/**
 * The forecast behind the verdict, the advice and the warning. There is none while a charger works,
 * and a parking plan always has one, from a typical drain if need be.
 */
export function expectedDrainOf(vehicle: Vehicle): DrainForecast | null {
  const { battery } = vehicle;
  const plan = parkingPlanAt(battery, battery.latest?.takenAt ?? 0);
  if (!plan) return activityOf(battery).state === 'onCharger' ? null : forecastOf(vehicle);
  const keptUp = plan.lookInDays && !isChargerOff(plan, battery);
  return keptUp ? null : forecastAlong(parkedCourseOf(vehicle, plan.from));
}

/** Where the charge goes if the vehicle stands from `parkedAt`. There is always an answer. */
export function parkedCourseOf(vehicle: Vehicle, parkedAt: number): DrainCourse {
  const reading = currentReading(vehicle.battery);
  const readAt = reading?.takenAt ?? 0;
  return {
    from: {
      socPct: reading?.socPct ?? TYPICAL_CHARGE_PCT,
      takenAt: reading && wasLaidUp(vehicle.battery) ? readAt : Math.max(readAt, parkedAt),
    },
    rate: forecastOf(vehicle)?.rate ?? typicalRateOf(vehicle),
  };
}

function typicalRateOf({ capacityAh, type }: Vehicle): DrainRate {
  const perDay = (milliamps: number): number =>
    SELF_DISCHARGE_PCT + (100 * 24 * milliamps) / 1000 / (capacityAh ?? TYPICAL_CAPACITY_AH[type]);
  const { low, likely, high } = TYPICAL_DRAW_MA;
  return { low: perDay(low), likely: perDay(likely), high: perDay(high) };
}
