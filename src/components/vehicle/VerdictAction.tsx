import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { standingFaultsOf } from '../../domain/alerts/alternatorFaults';
import { isOpenAlert } from '../../domain/records/alert';
import type { Vehicle } from '../../domain/records/vehicle';
import { stateAt } from '../../domain/verdict/presentState';
import { findingsOf, type Finding } from '../../domain/verdict/verdict';
import { useRight, useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { useClockStore } from '../../store/clockStore';
import { shareBatteryReport } from '../../store/shareBatteryReport';
import { toastIfFails } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { AnswerButton, answerFor, type AlternatorAnswer } from './AlternatorAnswers';

type Offer = AlternatorAnswer | 'report' | 'check' | null;

function offerFor(vehicle: Vehicle, mayEdit: boolean, now: number): Offer {
  const findings = findingsOf(vehicle, now);
  const has = (...some: Finding[]): boolean => some.some((finding) => findings.includes(finding));
  const faults = standingFaultsOf(vehicle);
  const answers = (faults.length > 0 ? faults : vehicle.alerts.filter(isOpenAlert)).map((alert) =>
    answerFor(vehicle, alert, mayEdit),
  );
  const answer = answers.find(Boolean);

  if (answer) return answer;
  if (has('alternatorLow', 'alternatorOver', 'wornAndStrained')) return 'report';
  if (has('noCharging') && vehicle.sensor) return 'check';
  const isGuess = !vehicle.battery.engineKnown && stateAt(vehicle, now) === 'running';
  return isGuess ? 'engineOff' : null;
}

/** The one action that fits the verdict now, if there is one. */
export function VerdictAction({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const t = useWording();
  const navigation = useNavigation();
  const now = useClockStore((clock) => clock.now);
  const mayEdit = useRight('editVehicle', vehicleId);
  const offer = useVehicle(vehicleId, (vehicle) => offerFor(vehicle, mayEdit, now));

  if (offer === 'report') {
    return (
      <Button
        kind="secondary"
        icon="report"
        label={t.batteryReport.forWorkshop}
        onPress={() => toastIfFails(shareBatteryReport(vehicleId))}
      />
    );
  }
  if (offer === 'check') {
    return (
      <Button
        kind="secondary"
        icon="checklist"
        label={t.battery.checkCharging}
        onPress={() => navigation.navigate('Check', { vehicleId })}
      />
    );
  }
  return offer && <AnswerButton vehicleId={vehicleId} answer={offer} />;
}
