import type { ReactElement } from 'react';
import type { Vehicle } from '../../domain/records/vehicle';
import { needsReplacing } from '../../domain/verdict/vitals';
import { useWording } from '../../hooks/useWording';
import { Chip } from '../ui/Chip';

export function ReplaceSoonChip({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const t = useWording();
  return needsReplacing(vehicle) ? (
    <Chip icon="replace" tone="low" label={t.battery.replaceSoon} />
  ) : null;
}
