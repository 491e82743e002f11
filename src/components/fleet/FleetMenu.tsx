import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FLEET_CONTROLS_FROM } from '../../domain/fleet/fleetOrder';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { exportFleet } from '../../store/fileActions';
import { FailureBanner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';
import { Sheet, SheetBody } from '../ui/Sheet';

export function FleetMenu({
  fleetSize,
  onSelect,
}: {
  fleetSize: number;
  onSelect: () => void;
}): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const [sheet, openMenu] = useSheet();
  // The menu stays open meanwhile: on iOS, closing it would close the share sheet above it.
  const share = useAction(() => exportFleet().then(sheet.onClose));
  const closeAnd = (next: () => void) => () => {
    sheet.onClose();
    next();
  };
  return (
    <>
      <IconButton icon="more" label={t.fleet.more} onPress={openMenu} />
      <Sheet title={t.fleet.more} {...sheet}>
        <SheetBody
          buttons={[
            <Button key="close" kind="secondary" label={t.common.close} onPress={sheet.onClose} />,
          ]}
        >
          <Stack gap="tight">
            {fleetSize >= FLEET_CONTROLS_FROM && (
              <ActionRow icon="select" label={t.fleet.select} onPress={closeAnd(onSelect)} />
            )}
            <ActionRow
              icon="download"
              label={t.fleetImport.title}
              onPress={closeAnd(() => navigation.navigate('Import'))}
            />
            <ActionRow icon="upload" label={t.fleet.export} onPress={share.run} />
            <ActionRow
              icon="fits"
              label={t.compatibility.title}
              onPress={closeAnd(() => navigation.navigate('Compatibility', {}))}
            />
            <FailureBanner failure={share.failure} />
          </Stack>
        </SheetBody>
      </Sheet>
    </>
  );
}
