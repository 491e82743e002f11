import type { ReactElement } from 'react';
import { may } from '../../domain/access/rights';
import { useWording } from '../../hooks/useWording';
import { client, useAccountStore } from '../../store/clientStore';
import { showToast } from '../../store/toastStore';
import { DownloadDataRow } from '../files/DownloadDataRow';
import { Banner } from '../ui/Banner';
import { ConfirmRow } from '../ui/ConfirmSheet';
import { FoldingCard, type FoldProps } from '../ui/FoldingCard';

export function AccountCard(fold: FoldProps): ReactElement {
  const email = useAccountStore(({ profile }) => profile.email);
  return (
    <FoldingCard {...fold} icon="key" title={useWording().settings.account} summary={email}>
      <DownloadDataRow />
      <AccountRows />
    </FoldingCard>
  );
}

function AccountRows(): ReactElement {
  const { settings } = useWording();
  const offline = useAccountStore(({ link }) => link === 'offline');
  const unsent = useAccountStore((state) => state.unsent.length);
  const owned = useAccountStore(({ vehicles, profile, hasSynced }) =>
    hasSynced
      ? [...vehicles.values()].filter((vehicle) => may(profile, 'deleteVehicle', vehicle)).length
      : null,
  );
  return (
    <>
      <ConfirmRow
        icon="leave"
        label={settings.signOut}
        effect={
          offline ? `${settings.signOutEffect} ${settings.offlineSignOut}` : settings.signOutEffect
        }
        onConfirm={() => client().session.signOut()}
      >
        {unsent > 0 && <Banner tone="critical" title={settings.unsentWarning(unsent)} />}
      </ConfirmRow>
      <ConfirmRow
        icon="phone"
        label={settings.signOutOthers}
        effect={settings.signOutOthersEffect}
        onConfirm={() =>
          client()
            .session.signOutOtherPhones()
            .then(() => showToast(settings.othersSignedOut))
        }
      />
      <ConfirmRow
        danger
        icon="trash"
        label={settings.deleteAccount}
        effect={settings.deleteEffect(owned)}
        onConfirm={() => client().session.deleteAccount()}
      />
    </>
  );
}
