import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ToolCall, ToolDecision } from '../../agent';
import {
  Button,
  ButtonRow,
  Card,
  createThemedStyles,
  Icon,
  IconTile,
  spacing,
  Text,
  useIsLargeText,
} from '../../design';
import { useIsOnline, useServices } from '../../state';
import { OfflineNotice } from '../app/OfflineNotice';
import { describeToolCall } from './describeToolCall';
import { ValueList } from './ValueList';

interface ApprovalCardProps {
  call: ToolCall;
  onDecide(decision: ToolDecision): void;
}

export function ApprovalCard({ call, onDecide }: ApprovalCardProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const { question, source, icon, destinationText, argumentEntries } = describeToolCall(call);
  const noteColor = destinationText ? 'warning' : 'success';
  useEffect(() => AccessibilityInfo.announceForAccessibility(question), [question]);

  function decideCall(decision: ToolDecision): void {
    device.playHaptic(decision === 'approved' ? 'success' : 'warning');
    onDecide(decision);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <IconTile name={icon} />}
        <View style={styles.text}>
          <Text role="heading" variant="label">
            {question}
          </Text>
          <Text variant="caption" color="textMuted">
            {source}
          </Text>
        </View>
      </View>
      <ValueList entries={argumentEntries} />
      <View style={styles.note}>
        {!isLargeText && (
          <Icon
            name={destinationText ? 'arrow-top-right' : 'shield-check-outline'}
            size={18}
            color={noteColor}
          />
        )}
        <Text variant="small" color={noteColor} style={styles.text}>
          {destinationText ?? 'This stays on your phone.'}
        </Text>
      </View>
      {destinationText && <OfflineNotice />}
      <ButtonRow>
        <Button
          label="Deny"
          variant="secondary"

          onPress={() => decideCall('denied')}
        />
        <Button
          label="Approve"
          disabled={destinationText !== null && !isOnline}

          onPress={() => decideCall('approved')}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { borderColor: colors.accent },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1, minWidth: 0 },
  })
);
