import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useWording } from '../../hooks/useWording';
import { client, useAccountStore } from '../../store/clientStore';
import { openMakerLink } from '../../store/makerLinks';

/** Shown in place of the app while the server refuses this version. */
export function UpdateScreen(): ReactElement {
  const t = useWording();
  const unsent = useAccountStore((state) => state.unsent.length);
  const retry = useAction(() => client().session.probeLink());
  const hint = unsent > 0 ? `${t.update.required} ${t.update.kept(unsent)}` : t.update.required;
  return (
    <Screen title="Cranklight">
      <ScreenBody>
        <EmptyState icon="download" title={t.update.title} hint={hint}>
          <Button label={t.about.store} onPress={() => openMakerLink('store')} />
          <Button kind="secondary" label={t.common.retry} busy={retry.busy} onPress={retry.run} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
