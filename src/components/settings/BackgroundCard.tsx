import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { timeAgoText } from '../../i18n/timeText';
import { client, device, usePreferenceStore, useWatchStore } from '../../store/clientStore';
import { useClockStore } from '../../store/clockStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';
import { Row } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { PermissionBanner } from './PermissionBanner';

export function BackgroundCard(fold: FoldProps): ReactElement {
  const wording = useWording();
  const { watch: t, common, format } = wording;
  const on = usePreferenceStore((state) => state.checksInBackground);
  const allowed = useWatchStore((state) => state.backgroundAllowed);
  const lastRun = useWatchStore((state) => state.lastBackgroundRun);
  const now = useClockStore((clock) => clock.now);
  const whileOn = lastRun ? t.lastRun(timeAgoText(wording, lastRun.at, now)) : t.notRunYet;
  return (
    <FoldingCard
      {...fold}
      icon="moon"
      title={t.background}
      summary={on && allowed ? whileOn : t.off}
    >
      {on && !allowed && (
        <Banner title={t.restricted}>
          <Button kind="secondary" label={common.openSettings} onPress={device().openSettings} />
        </Banner>
      )}
      {on && <PermissionBanner />}
      <SwitchRow
        label={t.backgroundSwitch}
        value={on}
        save={(checksInBackground) => client().preferences.change({ checksInBackground })}
      />
      {lastRun && (
        <Row
          icon="clock"
          label={t.lastRun(format.dayAndTime(lastRun.at))}
          detail={detailLine([
            lastRun.synced ? t.synced : t.notSynced,
            t.sensorsRead(lastRun.sensorsRead),
          ])}
        />
      )}
      <Text variant="caption" tone="second">
        {t.backgroundHint}
      </Text>
    </FoldingCard>
  );
}
