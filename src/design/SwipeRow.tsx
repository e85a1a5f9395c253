import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { MenuAction } from './dialogs/dialogStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

/** Gives screen readers the actions that a swipe or long press reveals. */
export function getAccessibilityActionProps(
  actions: MenuAction[]
): Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: event =>
      actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress(),
  };
}

export function SwipeRow({
  actions,
  children,
}: {
  actions: MenuAction[];
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.content}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.actions}>
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <Touchable
              key={label}
              tabIndex={-1}
              style={[styles.action, isDestructive && styles.destructive]}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
            >
              <Icon name={icon} color={isDestructive ? 'onAccent' : 'textPrimary'} />
              <Text
                variant="caption"
                font="semibold"
                color={isDestructive ? 'onAccent' : 'textPrimary'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    content: { backgroundColor: colors.background },
    actions: { flexDirection: 'row' },
    action: {
      width: 80,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      backgroundColor: colors.surfaceRaised,
    },
    destructive: { backgroundColor: colors.danger },
  })
);
