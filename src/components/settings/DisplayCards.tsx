import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { wordingFor } from '../../i18n/wording';
import {
  account,
  client,
  LANGUAGE_CHOICES,
  THEME_CHOICES,
  useAccountStore,
  usePreferenceStore,
} from '../../store/clientStore';
import { changeProfile } from '../../store/syncActions';
import { toastIfFails } from '../../store/toastStore';
import { LabelledSegments } from '../form/Labelled';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';
import { Stack } from '../ui/Layout';
import { ChoiceRow } from '../ui/Row';

export function UnitsAndThemeCard(fold: FoldProps): ReactElement {
  const { settings } = useWording();
  const unit = useAccountStore(({ profile }) => profile.temperatureUnit);
  const theme = usePreferenceStore((state) => state.theme);
  return (
    <FoldingCard
      {...fold}
      icon="theme"
      title={settings.display}
      summary={`${settings.unit[unit]} · ${settings.themeChoice[theme]}`}
    >
      <LabelledSegments
        label={settings.units}
        options={['celsius', 'fahrenheit'] as const}
        textOf={(option) => settings.unit[option]}
        value={unit}
        onChange={(temperatureUnit) => toastIfFails(changeProfile({ temperatureUnit }))}
      />
      <LabelledSegments
        label={settings.theme}
        options={THEME_CHOICES}
        textOf={(option) => settings.themeChoice[option]}
        value={theme}
        onChange={(choice) => toastIfFails(client().preferences.change({ theme: choice }))}
      />
    </FoldingCard>
  );
}

export function LanguageCard(fold: FoldProps): ReactElement {
  const { settings, languageName } = useWording();
  const chosen = usePreferenceStore((state) => state.language);
  return (
    <FoldingCard {...fold} icon="language" title={settings.language} summary={languageName}>
      <Stack gap="tight" role="radiogroup" aria-label={settings.language}>
        {LANGUAGE_CHOICES.map((language) => (
          <ChoiceRow
            key={language}
            label={
              language === 'phone' ? settings.phoneLanguage : wordingFor(language).languageName
            }
            chosen={language === chosen}
            onPress={() =>
              toastIfFails(
                client()
                  .preferences.change({ language })
                  .then(() => account().phoneProfile.saveLanguageChoice()),
              )
            }
          />
        ))}
      </Stack>
    </FoldingCard>
  );
}
