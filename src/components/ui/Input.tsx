import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { stylesFromPalette, usePalette } from '../../hooks/usePalette';
import { maxTextScaleOf, RADII, SPACE, TYPE_SCALE } from '../../lib/theme';
import { Icon } from './Icon';

interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ invalid, style, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={palette.third}
      selectionColor={palette.accent}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={maxTextScaleOf(TYPE_SCALE.input.fontSize)}
      // A field of several lines grows, so that it is the form that scrolls to the cursor.
      scrollEnabled={!rest.multiline}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.input,
        rest.multiline && styles.tall,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

export function SearchInput(props: TextInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        style={styles.besideLens}
        {...props}
      />
      <View style={styles.lens}>
        <Icon name="search" tone="third" />
      </View>
    </View>
  );
}

const useStyles = stylesFromPalette((palette) => ({
  search: { justifyContent: 'center' },
  lens: { position: 'absolute', left: SPACE.gap, pointerEvents: 'none' },
  besideLens: { paddingLeft: 40 },
  input: {
    ...TYPE_SCALE.input,
    minHeight: 48,
    padding: SPACE.gap,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: palette.outline,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.main,
    backgroundColor: palette.control,
  },
  tall: { minHeight: 76, textAlignVertical: 'top' },
  focused: { borderColor: palette.middling },
  invalid: { borderColor: palette.critical },
}));
