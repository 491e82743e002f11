import { useState, type ReactElement } from 'react';
import { AccountCard } from '../../components/settings/AccountCard';
import { LanguageCard, UnitsAndThemeCard } from '../../components/settings/DisplayCards';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { TogglesCard } from '../../components/settings/TogglesCard';
import { PendingChip } from '../../components/sync/PendingChip';
import { SyncNotices } from '../../components/sync/SyncNotices';
import type { FoldProps } from '../../components/ui/FoldingCard';
import { Inline } from '../../components/ui/Layout';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { NOTICE_TYPES } from '../../domain/account/profile';
import { ALERT_TYPES } from '../../domain/alerts/alert';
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
        <SyncNotices />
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
          {...fold('notices')}
          icon="mail"
          title={t.settings.notices}
          topics={NOTICE_TYPES}
          labelOf={(type) => t.settings.notice[type]}
        />
        <UnitsAndThemeCard {...fold('display')} />
        <LanguageCard {...fold('language')} />
        <AccountCard {...fold('account')} />
        <Inline>
          <PendingChip />
        </Inline>
      </ScreenBody>
    </Screen>
  );
}
