import { useState, type ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../lib/theme';
import { toastIfFails } from '../../store/toastStore';
import { Row } from './Row';

// react-native-web has a prop of its own for the thumb of a switch that is on.
const WHITE_THUMB = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };

interface SwitchRowProps {
  label: string;
  value: boolean;
  save: (value: boolean) => Promise<void>;
}

export function SwitchRow({ label, value, save }: SwitchRowProps): ReactElement {
  const { accent, third } = usePalette();
  // Shown while it is being saved, or a native switch would snap back in between.
  const [wanted, setWanted] = useState<boolean | null>(null);
  function flip(next: boolean): void {
    setWanted(next);
    toastIfFails(save(next).finally(() => setWanted(null)));
  }
  return (
    <Row label={label}>
      <Switch
        accessibilityLabel={label}
        value={wanted ?? value}
        onValueChange={flip}
        hitSlop={SPACE.gap}
        trackColor={{ true: accent, false: third }}
        style={styles.centered}
        {...WHITE_THUMB}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
