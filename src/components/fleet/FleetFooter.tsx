import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { Button, IconButton } from '../ui/Button';
import { Inline, Stack } from '../ui/Layout';

export function FleetFooter({ isFleet }: { isFleet: boolean }): ReactElement {
  const t = useWording();
  const navigation = useNavigation();
  const add = (): void => navigation.navigate('AddVehicle');
  if (!isFleet) return <Button kind="secondary" icon="plus" label={t.fleet.add} onPress={add} />;
  return (
    <Inline gap="tight">
      <Stack fill>
        <Button icon="radar" label={t.yard.title} onPress={() => navigation.navigate('Yard')} />
      </Stack>
      <IconButton icon="plus" label={t.fleet.add} onPress={add} />
    </Inline>
  );
}
