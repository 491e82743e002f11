import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { plusDays } from '../../domain/common/calendarDate';
import { calendarDateSchema } from '../../domain/common/fields';
import { parkingPlanAt } from '../../domain/forecast/parked';
import { parkingOutlookOf } from '../../domain/verdict/parkingOutlook';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useVehicle } from '../../hooks/useVehicle';
import { useWording } from '../../hooks/useWording';
import { planParking } from '../../store/batteryActions';
import { useClockStore } from '../../store/clockStore';
import { ChoiceField, DateField } from '../form/Fields';
import { Labelled } from '../form/Labelled';
import { ActionSheetBody } from '../ui/ActionSheetBody';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { OutlookSummary } from './OutlookSummary';

const USUAL_STAY_DAYS = 14;
const LOOK_IN_DAYS = [7, 14, 30];

type ParkProps = SheetControl & { vehicleId: string };

export function ParkSheet(props: ParkProps): ReactElement {
  const t = useWording();
  return (
    <Sheet title={t.parking.title} open={props.open} onClose={props.onClose}>
      <ParkForm {...props} />
    </Sheet>
  );
}

function ParkForm({ vehicleId, onClose }: ParkProps): ReactElement {
  const t = useWording();
  const { now, today } = useClockStore((clock) => clock);
  const plan = useVehicle(vehicleId, ({ battery }) => parkingPlanAt(battery, now));
  const schema = z
    .object({
      until: calendarDateSchema.refine((date) => date > today),
      onCharger: z.boolean(),
      lookInDays: z.number(),
    })
    .transform(({ until, onCharger, lookInDays }) => ({
      until,
      lookInDays: onCharger ? lookInDays : null,
    }));
  const form = useDraftForm({
    schema,
    initial: {
      until: plan?.until ?? plusDays(today, USUAL_STAY_DAYS),
      onCharger: Boolean(plan?.lookInDays),
      lookInDays: plan?.lookInDays ?? LOOK_IN_DAYS[1]!,
    },
    save: (choice) => planParking(vehicleId, choice).then(onClose),
  });
  const typed = useWatch({ control: form.control });
  const choice = schema.safeParse(typed).data;
  const outlook = useVehicle(
    vehicleId,
    (vehicle) => choice && parkingOutlookOf(vehicle, choice, plan?.from ?? now),
  );

  return (
    <ActionSheetBody action={form.submit} label={t.parking.save} onCancel={onClose}>
      <DateField form={form} name="until" label={t.parking.returnDate} rule={t.rule.returnDate} />
      {outlook && <OutlookSummary outlook={outlook} />}
      {outlook && (
        <Labelled label={t.parking.beforeLeaving}>
          {outlook.steps.map((step) => (
            <Inline key={step} gap="tight">
              <Icon name="check" tone="middling" size={16} />
              <Text>{t.parking.step[step]}</Text>
            </Inline>
          ))}
        </Labelled>
      )}
      <ChoiceField
        form={form}
        name="onCharger"
        label={t.parking.onCharger}
        options={[false, true]}
        textOf={(on) => (on ? t.common.yes : t.common.no)}
      />
      {typed.onCharger && (
        <ChoiceField
          form={form}
          name="lookInDays"
          label={t.parking.lookIn}
          options={LOOK_IN_DAYS}
          textOf={t.parking.days}
        />
      )}
    </ActionSheetBody>
  );
}
