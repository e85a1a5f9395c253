import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOOL_ERROR_TEXTS, truncateText, type ToolCall } from '../../agent';
import { getErrorCodeText } from '../../common';
import {
  Badge,
  Card,
  IconTile,
  MIN_TOUCH_SIZE,
  spacing,
  Spinner,
  Text,
  Touchable,
  useIsLargeText,
  type BadgeProps,
} from '../../design';
import { describeToolCall } from './describeToolCall';
import { ValueList } from './ValueList';

const MAX_SHOWN_RESULT_LENGTH = 4000;

const BADGE_BY_STATUS: Partial<Record<ToolCall['status'], BadgeProps>> = {
  done: { label: 'Done', tone: 'success', icon: 'check' },
  denied: { label: 'Denied', tone: 'textSecondary', icon: 'cancel' },
  error: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
};

const STOPPED_BADGE = { label: 'Stopped', tone: 'textSecondary', icon: 'stop' } as const;

/** A decided call. A tap shows its arguments and its result. */
export function ToolCallCard({ call }: { call: ToolCall }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  const { status, errorCode, resultJson } = call;
  const { title, source, icon, argumentEntries } = describeToolCall(call);
  const badge = errorCode === 'aborted' ? STOPPED_BADGE : BADGE_BY_STATUS[status];
  // Other errors hold technical text that is meant for the model.
  const resultText =
    status === 'done' || errorCode === 'server_tool_failed' ? resultJson?.text : undefined;
  const firstValue = argumentEntries[0]?.value;
  const isCalculation = call.functionName === 'calculator' && status === 'done';
  const summary = isCalculation ? `${firstValue} = ${resultText}` : (firstValue ?? resultText);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        {!isLargeText && <IconTile name={icon} tone="textSecondary" />}
        <View style={[styles.texts, isLargeText && styles.fullWidth]}>
          <Text variant="small" font="semibold" numberOfLines={1}>
            {title}
          </Text>
          {summary ? (
            <Text variant="code" color="textMuted" numberOfLines={1}>
              {summary}
            </Text>
          ) : null}
        </View>
        {badge ? <Badge {...badge} /> : <Spinner label="Running" />}
      </Touchable>
      {status === 'error' && errorCode !== 'aborted' && (
        <Text variant="small" color="textSecondary">
          {getErrorCodeText(errorCode, TOOL_ERROR_TEXTS)}
        </Text>
      )}
      {isExpanded && (
        <>
          <ValueList entries={argumentEntries} />
          <ValueList
            entries={
              resultText
                ? [{ name: 'Result', value: truncateText(resultText, MAX_SHOWN_RESULT_LENGTH) }]
                : []
            }
          />
          <Text variant="caption" color="textMuted">
            {source}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, minWidth: 96 },
  fullWidth: { minWidth: '100%' },
});
