import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

/** The selected chip scrolls to this far from the edge, so that the one before it stays in view. */
const SELECTED_CHIP_INSET = 72;

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Leave undefined for a chip that is an action, not a choice. */
  isSelected?: boolean;
  role?: 'radio' | 'switch';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = 'radio',
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textSecondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="small"
          font="medium"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().row, style]} />;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among several, in a row that scrolls to the screen's edges. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetByLabel, setOffsetByLabel] = useState<Record<string, number>>({});
  const selectedOffset = offsetByLabel[options.find(option => option.value === value)?.label ?? ''];
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.groupContent}
    >
      {options.map(option => (
        <View
          key={option.label}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByLabel(offsets => ({ ...offsets, [option.label]: layout.x }))
          }
        >
          <Chip
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.composer,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
    label: { flexShrink: 1 },
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    groupContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  })
);
