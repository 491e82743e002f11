import { useRef, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { z } from 'zod';
import { CatalogSuggestions } from '../../components/compatibility/CatalogSuggestions';
import { CompatibilityResult } from '../../components/compatibility/CompatibilityResult';
import { SubmitFooter } from '../../components/form/SubmitFooter';
import { typedNumber } from '../../components/form/typedNumber';
import { Columns, Stack } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import {
  MakeAndModelFields,
  StartStopField,
  YearField,
} from '../../components/vehicle/ModelFields';
import type { CatalogAnswer } from '../../domain/catalog/matchCatalog';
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
  const [answer, setAnswer] = useState<CatalogAnswer & { query: string }>();

  const schema = ENDPOINTS.catalog.querystring.extend({
    year: typedNumber(modelYearSchema(currentYear())),
    startStop: z.boolean(),
  });
  const form = useDraftForm({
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
        setAnswer({ query: JSON.stringify(values), ...(await lookUpBatteries(query)) });
      }
    },
  });

  // An answer shows only beside the values that it was given for.
  const typed = useWatch({ control: form.control });
  const shown = answer?.query === JSON.stringify(schema.safeParse(typed).data) ? answer : undefined;
  const animated = !useReducedMotion();
  const body = useRef<ScrollView>(null);

  const make = useController({ control: form.control, name: 'make' }).field;
  const model = useController({ control: form.control, name: 'model' }).field;
  function checkModel(name: string): void {
    model.onChange(name);
    void form.submit.run();
  }

  return (
    <Screen title={t.compatibility.title} subtitle={vehicle?.name} onBack={navigation.goBack}>
      <ScreenBody ref={body}>
        <Text tone="second">{t.compatibility.intro}</Text>
        <MakeAndModelFields form={form} />
        <CatalogSuggestions make={make} model={model} />
        <Columns>
          <YearField form={form} />
          <StartStopField form={form} />
        </Columns>
        <SubmitFooter label={t.compatibility.check} action={form.submit} />
        {(shown || typed.startStop) && (
          // On a small phone the form fills the screen, and the answer would appear out of sight.
          <Stack
            onLayout={({ nativeEvent }) =>
              body.current?.scrollTo({ y: nativeEvent.layout.y, animated })
            }
          >
            <CompatibilityResult
              startStop={typed.startStop === true}
              answer={shown}
              onPickModel={checkModel}
            />
          </Stack>
        )}
      </ScreenBody>
    </Screen>
  );
}
