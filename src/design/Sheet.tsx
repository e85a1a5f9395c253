import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from './Button';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE, radius, spacing } from './tokens';
import { MaxFontScaleContext } from './useFontScale';

const MAX_HEIGHT_RATIO = 0.72;

/** Slides the sheet away, then calls `afterClose` and `onClose`. */
export type CloseSheet = (afterClose?: () => void) => void;

interface SheetProps {
  title: string;
  /** Called once the sheet has left the screen. Unmount it then. */
  onClose(): void;
  children: ReactNode | ((closeSheet: CloseSheet) => ReactNode);
}

/** A bottom sheet that opens when it mounts. iOS shows one at a time, hence `afterClose`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);
  const afterCloseRef = useRef<(() => void) | undefined>(undefined);
  useEffect(() => sheetRef.current?.show(), []);

  function closeSheet(afterClose?: () => void): void {
    afterCloseRef.current ??= afterClose;
    sheetRef.current?.hide();
  }

  function handleClose(): void {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    afterClose?.();
    onClose();
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      animated={!useReducedMotion()}
      defaultOverlayOpacity={0.5}
      drawUnderStatusBar={false}
      onClose={handleClose}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={closeSheet} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerStyle={styles.content}
      >
        {/* A sheet scrolls, also when a footer opens it. */}
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          {typeof children === 'function' ? children(closeSheet) : children}
        </MaxFontScaleContext>
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sheet: {
      maxWidth: 560,
      borderTopWidth: 1,
      borderColor: colors.border,
      borderTopLeftRadius: radius.composer,
      borderTopRightRadius: radius.composer,
      backgroundColor: colors.background,
    },
    indicator: { width: 36, height: 5, marginTop: spacing.sm, backgroundColor: colors.border },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.lg + spacing.xs,
      paddingEnd: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  })
);
