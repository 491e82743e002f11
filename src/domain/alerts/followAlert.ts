import { isAlternatorAlert, isOpenAlert, type Alert, type AlertType } from '../records/alert';
import { hasSign, type JudgedReading } from '../records/reading';
import type { Vehicle } from '../records/vehicle';
import { chargingBand, limitsOf } from '../records/voltageLimits';
import { ALERT_RULES } from './alertRules';
import { noteFault, noteRecovery, type AlertTrail } from './alertTrail';

/** Runs readings, late ones too, through the rules of one alert type. */
export function followAlert(
  vehicle: Vehicle,
  type: AlertType,
  readings: readonly JudgedReading[],
): AlertTrail {
  const rule = ALERT_RULES[type];
  const trail: AlertTrail = {
    vehicleId: vehicle.id,
    type,
    limits: limitsOf(vehicle),
    alerts: vehicle.alerts
      .filter((alert) => alert.type === type)
      .map((alert) => ({ ...alert }))
      .sort(
        (a, b) => Number(isOpenAlert(b)) - Number(isOpenAlert(a)) || b.lastSeenAt - a.lastSeenAt,
      ),
    clearedAt: vehicle.battery.clearedAt[type] ?? 0,
    episodeStarts: [],
  };

  for (const reading of readings) {
    const at = reading.takenAt;
    if (rule.showsFault(reading)) {
      const basis = isAlternatorAlert(trail) ? basisAt(vehicle, at) : null;
      noteFault(trail, { at, value: rule.measure(reading), basis });
    } else if (rule.showsRecovery(reading)) {
      trail.clearedAt = Math.max(trail.clearedAt, at);
      noteRecovery(trail, at);
    } else if (type === 'alternatorOver') {
      followCharger(trail, reading);
    }
  }
  return trail;
}

function basisAt({ battery: { engineKnown } }: Vehicle, at: number): Alert['basis'] {
  return engineKnown?.from === 'sensor' && at >= engineKnown.at ? 'engine' : 'voltage';
}

/** A charger's overcharge ends with the voltage, so it must never take over the alternator's. */
function followCharger(trail: AlertTrail, reading: JudgedReading): void {
  const { takenAt: at, voltageMv: value } = reading;
  const [current] = trail.alerts;
  const stands = current?.recoveredAt === null;
  if (stands && current.basis !== 'charger') return;
  if (hasSign(reading, 'chargerOver')) noteFault(trail, { at, value, basis: 'charger' });
  else if (stands && value <= chargingBand(trail.limits, reading).maxMv) noteRecovery(trail, at);
}
