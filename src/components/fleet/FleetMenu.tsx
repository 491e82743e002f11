import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { useWording } from '../../hooks/useWording';
import { exportFleet } from '../../store/fileActions';
import { FailureBanner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Stack } from '../ui/Layout';
import { ActionRow } from '../ui/Row';
import { Sheet, SheetBody } from '../ui/Sheet';

export function FleetMenu({
  isFleet,
  onSelect,
}: {
  isFleet: boolean;
  onSelect: () => void;
}): ReactElement {
  const t = useWording();
  const { navigate } = useNavigation();
  const [sheet, openMenu] = useSheet();
  // The menu stays open meanwhile: on iOS, closing it would close the share sheet above it.
  const share = useAction(() => exportFleet().then(sheet.onClose));
  const entry = (icon: IconName, label: string, open: () => void): ReactElement => (
    <ActionRow
      icon={icon}
      label={label}
      onPress={() => {
        sheet.onClose();
        open();
      }}
    />
  );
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
            {isFleet && entry('select', t.fleet.select, onSelect)}
            {entry('replace', t.battery.replaceSoon, () => navigate('Replacements'))}
            {entry('moon', t.depot.title, () => navigate('DepotWatch'))}
            {entry('people', t.people.title, () => navigate('People'))}
            {entry('download', t.fleetImport.title, () => navigate('Import'))}
            <ActionRow icon="upload" label={t.fleet.export} onPress={share.run} />
            <FailureBanner failure={share.failure} />
            {entry('report', t.report.title, () => navigate('Report'))}
            {entry('fits', t.compatibility.title, () => navigate('Compatibility', {}))}
          </Stack>
        </SheetBody>
      </Sheet>
    </>
  );
}
