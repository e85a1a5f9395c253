import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { MAX_PINNED_FONT_SCALE, radius, spacing } from '../tokens';
import type { Toast } from './dialogStore';

const DURATION_MS = { success: 2000, danger: 6000 };

export function ToastView({ toast, onExpire }: { toast: Toast; onExpire(): void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(onExpire, DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <View style={[styles.position, { top: insets.top + spacing.sm }]}>
      <View style={styles.toast}>
        <Icon
          name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
          size={18}
          color="background"
        />
        <Text
          variant="small"
          font="medium"
          color="background"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.text}
        >
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    position: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.composer,
      backgroundColor: colors.textPrimary,
    },
    text: { flexShrink: 1 },
  })
);
