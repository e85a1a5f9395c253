import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import {
  darkColors,
  MAX_PINNED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
} from './tokens';
import { useMaxFontScale } from './useFontScale';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input with no frame and no visible label, for use inside a card. */
export function PlainInput({ label, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colors === darkColors ? 'dark' : 'light'}
      maxFontSizeMultiplier={useMaxFontScale()}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string | null;
}

export function TextField({ hint, error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="small" font="medium" color="textSecondary">
        {props.label}
      </Text>
      <PlainInput
        {...props}
        style={[
          styles.frame,
          props.multiline && styles.multiline,
          error ? styles.invalid : null,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(
  props: InputProps & { value: string; onChangeText(text: string): void }
): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Icon name="magnify" size={20} color="textMuted" />
      <PlainInput
        placeholder={props.label}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={styles.searchInput}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textMuted"
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    input: {
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.textPrimary,
      padding: 0,
    },
    field: { gap: 6 },
    frame: {
      minHeight: 48,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    multiline: { minHeight: 112, lineHeight: 22, textAlignVertical: 'top' },
    invalid: { borderColor: colors.danger },
    search: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingStart: spacing.md,
      borderRadius: radius.button,
      backgroundColor: colors.surfaceRaised,
    },
    searchInput: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  })
);
