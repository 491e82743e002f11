import type { ReactElement } from 'react';
import { stylesFromPalette } from '../../hooks/usePalette';
import { controlSurface, SPACE, TOUCH_SIZE } from '../../lib/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import type { SegmentsProps } from './Segments';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'style'> {
  label: string;
  /** Follows the label. */
  icon?: IconName;
  chosen?: boolean;
}

/** A short choice that is as wide as its words, for a line of them that wraps. */
export function Pill({ label, icon, chosen, ...touchable }: PillProps): ReactElement {
  const styles = useStyles();
  const tone = chosen ? 'ink' : 'main';
  return (
    <Touchable {...touchable} style={[styles.pill, chosen && styles.chosen]}>
      <Text variant="row" tone={tone}>
        {label}
      </Text>
      {icon && <Icon name={icon} tone={tone} size={15} />}
    </Touchable>
  );
}

/** One choice among more than a row of segments can hold. */
export function Pills<Value>({
  label,
  options,
  textOf,
  value,
  onChange,
}: Omit<SegmentsProps<Value>, 'value'> & { value: Value | undefined }): ReactElement {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={JSON.stringify(option)}
          role="radio"
          aria-checked={option === value}
          chosen={option === value}
          label={textOf(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </Inline>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.card,
    borderRadius: TOUCH_SIZE / 2,
    ...controlSurface(palette),
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
