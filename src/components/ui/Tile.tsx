import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { stylesFromPalette } from '../../hooks/usePalette';
import { controlSurface, fillOf, RADII, SPACE, type Tone } from '../../lib/theme';
import { Columns } from './Layout';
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
  const edge = fillOf(chosen ? 'middling' : tone);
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

/** Tiles at equal widths: three across at most, and four as two pairs, so that no word breaks. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  const count = Children.toArray(children).length;
  return (
    <Columns gap="tight" minWidth={count < 4 ? 78 : count === 4 ? 130 : 96}>
      {children}
    </Columns>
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

    paddingHorizontal: SPACE.tight + 1,
    paddingVertical: SPACE.tight - 2,
    borderTopWidth: 3,
    borderRadius: RADII.button,
    ...controlSurface(palette),
  },
  chosen: { backgroundColor: palette.accent },
  stretched: { flexGrow: 1 },
}));
