import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../lib/theme';
import { useAccountStore } from '../../store/clientStore';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Heads a deadline in the fleet's list, and leads to its vehicle's deadlines. */
export function VehicleLink({ vehicleId }: { vehicleId: string }): ReactElement {
  const navigation = useNavigation();
  const name = useAccountStore(({ vehicles }) => vehicles.get(vehicleId)?.name);
  const plate = useAccountStore(({ vehicles }) => vehicles.get(vehicleId)?.plate);
  return (
    <Touchable
      style={styles.link}
      onPress={() => navigation.navigate('Vehicle', { vehicleId, screen: 'deadlines' })}
    >
      <Inline gap="hair">
        <VehicleName name={name} detail={plate} />
        <Icon name="right" tone="middling" size={16} />
      </Inline>
    </Touchable>
  );
}

/** Vehicles of one model often share a name, so a detail such as the plate stands beside it. */
export function VehicleName({ name, detail }: { name?: string; detail?: string }): ReactElement {
  return (
    <Inline wrap style={styles.words}>
      <Text variant="button">{name}</Text>
      {detail ? (
        <Text variant="caption" tone="third">
          {detail}
        </Text>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACE.gap },
  words: { flexShrink: 1, alignItems: 'baseline', rowGap: 0 },
});
