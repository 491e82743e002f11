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
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[usePalette().scheme];
  };
}
