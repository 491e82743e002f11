import { useState, type ReactElement } from 'react';
import { may } from '../../domain/access/rights';
import { sortedByName } from '../../domain/fleet/nameOrder';
import type { Teammate } from '../../domain/sharing/people';
import { useAction } from '../../hooks/useAction';
import { useSelection } from '../../hooks/useSelection';
import { useWording } from '../../hooks/useWording';
import { detailLine } from '../../i18n/formats';
import { useAccountStore } from '../../store/clientStore';
import { grantAccess, withdrawAccess } from '../../store/sharingActions';
import { showToast } from '../../store/toastStore';
import { VehicleSearchList } from '../fleet/VehicleSearch';
import { SubmitFooter } from '../form/SubmitFooter';
import { ChoiceMark, Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Touchable } from '../ui/Touchable';

/** Picks which vehicles a viewer has. A whole screen, since a fleet does not fit a sheet. */
export function TeammateVehicles({
  teammate,
  onClose,
}: {
  teammate: Teammate;
  onClose: () => void;
}): ReactElement {
  const t = useWording();
  const { email, displayName, role } = teammate;
  const [had] = useState(() => new Set(teammate.vehicleIds));
  const { ids, toggle } = useSelection(had);
  const chosen = ids!;
  const [rows] = useState(() => {
    const { vehicles, profile } = useAccountStore.getState();
    return sortedByName(vehicles.values())
      .filter((vehicle) => may(profile, 'share', vehicle))
      .sort((a, b) => Number(had.has(b.id)) - Number(had.has(a.id)))
      .map((vehicle) => ({ vehicle }));
  });

  const save = useAction(async () => {
    const added = [...chosen].filter((id) => !had.has(id));
    const removed = [...had].filter((id) => !chosen.has(id));
    await grantAccess(email, { role, vehicleIds: added });
    await withdrawAccess(email, { role, vehicleIds: removed });
    showToast(t.people.vehiclesChanged(added.length, removed.length));
    onClose();
  });

  return (
    <Screen
      title={displayName || email}
      subtitle={t.common.vehicles(chosen.size)}
      onBack={onClose}
      footer={<SubmitFooter label={t.common.save} action={save} />}
    >
      <VehicleSearchList
        data={rows}
        extraData={chosen}
        rowHeight={52}
        keyExtractor={({ vehicle }) => vehicle.id}
        renderItem={({
          item: {
            vehicle: { id, type, name, plate, group },
          },
        }) => (
          <Touchable role="checkbox" aria-checked={chosen.has(id)} onPress={() => toggle(id)}>
            <Row icon={type} label={name} detail={detailLine([plate, group]) || undefined}>
              <ChoiceMark chosen={chosen.has(id)} />
            </Row>
          </Touchable>
        )}
      />
    </Screen>
  );
}
