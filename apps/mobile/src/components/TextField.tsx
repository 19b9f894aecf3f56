import { BUTTON_HEIGHT, RADIUS, SPACING } from '@tuckleaf/theme';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { InlineError } from './InlineError';
import { useAutoFocus } from './useAutoFocus';

interface ThemedInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input with the theme's colours and a focus border, but no visible label. */
export function ThemedInput({ label, ref, style, onFocus, onBlur, ...props }: ThemedInputProps) {
  const { palette, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const autoFocus = useAutoFocus(inputRef, props.autoFocus);
  const borderColor = isFocused ? palette.accent : palette.elevated;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      ref={inputRef}
      autoFocus={autoFocus}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: palette.text, backgroundColor: palette.elevated, borderColor },
        style,
      ]}
    />
  );
}

interface TextFieldProps extends ThemedInputProps {
  error?: string;
  /** Shown under the input, such as a character counter. */
  hint?: string;
  isLabelHidden?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  error,
  hint,
  isLabelHidden = false,
  containerStyle,
  style,
  ...props
}: TextFieldProps) {
  const { palette } = useTheme();
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" tone="textMuted">
          {props.label}
        </AppText>
      )}
      <ThemedInput {...props} style={[error ? { borderColor: palette.error } : null, style]} />
      {error ? <InlineError message={error} /> : null}
      {hint ? (
        <AppText variant="small" tone="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 120, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
