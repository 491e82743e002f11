import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '../lib/theme';
import { usePreferenceStore } from '../store/clientStore';

export function usePalette(): Palette {
  return usePreferenceStore(
    ({ theme, phoneScheme, dimmed }) =>
      PALETTES[dimmed ? 'dark' : theme === 'phone' ? phoneScheme : theme],
  );
}

/** Makes the hook that gives a file its styles in the current theme. */
export function stylesFromPalette<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  return function useStyles() {
    const palette = usePalette();
    return (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  };
}
