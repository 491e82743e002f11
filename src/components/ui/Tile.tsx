import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { RADII, SPACE, type Tone } from '../../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  figure: string;
  detail?: string;
  tone: Tone;
  chosen?: boolean;
}

/** A heavy figure over a small caption, under a coloured edge. */
export function Tile({ label, figure, detail, tone, chosen }: TileProps): ReactElement {
  const styles = useStyles();
  const edge = usePalette()[chosen ? 'accent' : tone];
  return (
    <View style={[styles.tile, chosen && styles.chosen, { borderTopColor: edge }]}>
      <Text variant="figure" tone={chosen ? 'ink' : 'main'} tabular>
        {figure}
      </Text>
      {detail ? (
        <Text variant="row" tone="voltage" tabular>
          {detail}
        </Text>
      ) : null}
      <Text variant="caption" tone={chosen ? 'ink' : 'second'}>
        {label}
      </Text>
    </View>
  );
}

/** A count that filters the list below it. */
export function FilterTile({
  onPress,
  ...tile
}: TileProps & { chosen: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={tile.chosen}
      onPress={onPress}
      style={useStyles().stretched}
    >
      <Tile {...tile} />
    </Touchable>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  tile: {
    flexGrow: 1,
    gap: SPACE.hair,
    padding: 10,
    borderTopWidth: 3,
    borderRadius: RADII.button,
    backgroundColor: palette.raised,
  },
  chosen: { backgroundColor: palette.accent },
  stretched: { flexGrow: 1 },
}));
