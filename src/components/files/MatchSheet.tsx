import type { ReactElement } from 'react';
import { withAnswer } from '../../domain/fleetFile/importChoices';
import type { PreviewRow } from '../../domain/fleetFile/previewImport';
import { knownSerialOf } from '../../domain/records/vehicle';
import { useWording } from '../../hooks/useWording';
import { rowPlaceText } from '../../i18n/fileFaultText';
import { detailLine } from '../../i18n/formats';
import { Stack } from '../ui/Layout';
import { ChoiceRow } from '../ui/Row';
import type { SheetControl } from '../ui/Sheet';
import type { Choosing } from './choosing';
import { QuestionSheet } from './QuestionSheet';

/** Asks whether a row corrects a vehicle that it resembles, or is a new one. */
export function MatchSheet({
  row,
  file: { choices },
  onChoose,
  ...sheet
}: Choosing & SheetControl & { row: PreviewRow }): ReactElement {
  const t = useWording();
  const answering = (vehicleId: string | null): { chosen: boolean; onPress: () => void } => ({
    chosen: choices.matches.get(row.key) === vehicleId,
    onPress() {
      onChoose({ matches: withAnswer(choices.matches, row.key, vehicleId) });
      sheet.onClose();
    },
  });
  return (
    <QuestionSheet
      {...sheet}
      title={t.fleetImport.whichVehicle}
      subject={detailLine([rowPlaceText(t, row), row.label, row.fields.plate, row.serial])}
    >
      <Stack gap="tight" role="radiogroup" aria-label={t.fleetImport.whichVehicle}>
        {row.candidates?.map((vehicle) => (
          <ChoiceRow
            key={vehicle.id}
            icon={vehicle.type}
            label={vehicle.name}
            detail={detailLine([vehicle.plate, knownSerialOf(vehicle), vehicle.year])}
            {...answering(vehicle.id)}
          />
        ))}
        <ChoiceRow icon="plus" label={t.fleetImport.newVehicle} {...answering(null)} />
      </Stack>
    </QuestionSheet>
  );
}
