import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { typedNumber } from '../../components/form/typedNumber';
import { CompatibilityResult } from '../../components/sensor/CompatibilityResult';
import { Columns } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import {
  MakeAndModelFields,
  StartStopField,
  YearField,
} from '../../components/vehicle/ModelFields';
import type { CatalogEntry } from '../../domain/records/catalogEntry';
import { modelYearSchema } from '../../domain/records/vehicleFields';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useWording } from '../../hooks/useWording';
import type { RouteProps } from '../../navigation/routes';
import { ENDPOINTS } from '../../protocol/endpoints';
import { lookUpBatteries } from '../../store/catalogActions';
import { useAccountStore } from '../../store/clientStore';
import { currentYear } from '../../store/clockStore';

export function CompatibilityScreen({
  route,
  navigation,
}: RouteProps<'Compatibility'>): ReactElement {
  const { vehicleId = '' } = route.params;
  const t = useWording();
  const vehicle = useAccountStore(({ vehicles }) => vehicles.get(vehicleId));
  const [answer, setAnswer] = useState<{ query: string; entries: CatalogEntry[] }>();

  const schema = ENDPOINTS.catalog.querystring.extend({
    year: typedNumber(modelYearSchema(currentYear())),
    startStop: z.boolean(),
  });
  const form = useDraftForm({
    draft: `compatibility/${vehicleId}`,
    schema,
    initial: {
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      year: String(vehicle?.year ?? ''),
      startStop: false,
    },
    async save(values) {
      const { startStop, ...query } = values;
      Keyboard.dismiss();
      setAnswer(undefined);
      if (!startStop) {
        setAnswer({ query: JSON.stringify(values), entries: await lookUpBatteries(query) });
      }
    },
  });

  // An answer shows only beside the values that it was given for.
  const typed = useWatch({ control: form.control });
  const entries =
    answer?.query === JSON.stringify(schema.safeParse(typed).data) ? answer?.entries : undefined;

  return (
    <Screen title={t.compatibility.title} subtitle={vehicle?.name} onBack={navigation.goBack}>
      <ScreenBody>
        <Text tone="second">{t.compatibility.intro}</Text>
        <MakeAndModelFields form={form} />
        <Columns>
          <YearField form={form} />
          <StartStopField form={form} />
        </Columns>
        <SubmitFooter label={t.compatibility.check} action={form.submit} />
        <CompatibilityResult startStop={typed.startStop === true} entries={entries} />
      </ScreenBody>
    </Screen>
  );
}
