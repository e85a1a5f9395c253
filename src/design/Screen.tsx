import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pinned } from './Pinned';
import { createThemedStyles } from './theme';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. Holds the primary action or a composer. */
  footer?: ReactNode;
  /** A tab bar below the screen already clears the home bar. */
  hasTabBar?: boolean;
  /** Lifts the width limit, for grids and side-by-side panes on a tablet. */
  isWide?: boolean;
}

/** Keeps content clear of the status bar, the home bar and the keyboard. */
export function Screen({ header, children, footer, hasTabBar, isWide }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const insetPadding = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // The keyboard covers the home bar, so its inset is subtracted while the keyboard is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, insetPadding]}>
        <View style={[styles.fill, !isWide && styles.column]}>
          {header}
          <View style={styles.fill}>{children}</View>
          {footer ? (
            <View style={styles.footer}>
              <Pinned>{footer}</Pinned>
            </View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with its margins and the gap between cards. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      contentContainerStyle={[useStyles().scrollContent, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    // When the keyboard leaves too little height, the top is cut off and the controls stay in reach.
    footer: {
      flexShrink: 1,
      justifyContent: 'flex-end',
      overflow: 'hidden',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    scrollContent: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl,
    },
  })
);
