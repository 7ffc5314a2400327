// A themed text input. With `isBare`, the parent draws the frame.
import { useState } from 'react';
import { TextInput } from 'react-native';
import { borders, createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';

export default function Input({
  isBare = false,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondaryInk}
      selectionColor={colors.amber}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[
        styles.input,
        !isBare && [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid],
        props.multiline && styles.multiline,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, direction, typography }) => ({
  input: {
    ...typography.input,
    // A line height moves the text of a one-line iOS input off centre.
    lineHeight: undefined,
    minHeight: sizes.input,
    minWidth: 0,
    color: colors.ink,
    // Unlike text, an input does not flip its alignment with the layout.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  frame: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: borders.thin,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.amber, outlineWidth: borders.thin, outlineColor: colors.amber },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  multiline: { minHeight: sizes.multilineInput, textAlignVertical: 'top' },
}));
