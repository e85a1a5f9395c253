import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { getTint, MIN_TOUCH_SIZE, radius, spacing, type Tone } from './tokens';
import { useFontScale, useIsLargeText } from './useFontScale';

/** With less room than this, the action moves under the message. */
const MIN_MESSAGE_WIDTH = 190;

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message about the content beside it. */
export function Notice({
  text,
  tone = 'danger',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * useFontScale() }]}>
        {!isLargeText && <Icon name={icon} size={18} color={tone} />}
        <Text role="alert" variant="small" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button isCompact variant="ghost" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.button,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,

    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
