import { useState, type ReactElement } from 'react';
import { AboutCard } from '../../components/settings/AboutCard';
import { AccountCard } from '../../components/settings/AccountCard';
import { BackgroundCard } from '../../components/settings/BackgroundCard';
import { LanguageCard, UnitsAndThemeCard } from '../../components/settings/DisplayCards';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { TogglesCard } from '../../components/settings/TogglesCard';
import { PendingChip } from '../../components/sync/PendingChip';
import { SyncBanners } from '../../components/sync/SyncBanners';
import type { FoldProps } from '../../components/ui/FoldingCard';
import { Inline } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { ALERT_TYPES } from '../../domain/records/alert';
import { WARNING_TOPICS } from '../../domain/records/profile';
import { useWording } from '../../hooks/useWording';

export function SettingsScreen(): ReactElement {
  const t = useWording();
  const [openCard, setOpenCard] = useState<string | null>(null);
  const fold = (card: string): FoldProps => ({
    open: openCard === card,
    onToggle: () => setOpenCard(openCard === card ? null : card),
  });
  return (
    <Screen title={t.settings.title} inTabs>
      <ScreenBody>
        <SyncBanners />
        <ProfileCard {...fold('profile')} />
        <TogglesCard
          {...fold('alerts')}
          icon="bell"
          title={t.settings.alerts}
          topics={ALERT_TYPES}
          labelOf={(type) => t.alerts.title[type]}
        >
          <Text variant="caption" tone="second">
            {t.settings.togglesHint}
          </Text>
        </TogglesCard>
        <TogglesCard
          {...fold('warnings')}
          icon="mail"
          title={t.settings.warnings}
          topics={WARNING_TOPICS}
          labelOf={(type) => t.settings.warning[type]}
        />
        <BackgroundCard {...fold('background')} />
        <UnitsAndThemeCard {...fold('display')} />
        <LanguageCard {...fold('language')} />
        <AccountCard {...fold('account')} />
        <AboutCard {...fold('about')} />
        <Inline>
          <PendingChip />
        </Inline>
      </ScreenBody>
    </Screen>
  );
}
