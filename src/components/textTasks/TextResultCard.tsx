import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCodeText } from '../../common';
import {
  createThemedStyles,
  getTint,
  Notice,
  ProgressBar,
  radius,
  spacing,
  Spinner,
  Text,
} from '../../design';
import type { TextTaskState } from '../../state';
import { TEXT_TASK_ERROR_TEXTS } from '../../textTasks';

interface TextResultCardProps {
  task: TextTaskState;
  isTinted?: boolean;
  /** The rendered output. */
  children: ReactNode;
  /** Shown under the output once the task has ended. */
  controls: ReactNode;
  onRetry(): void;
}

export function TextResultCard({
  task,
  isTinted,
  children,
  controls,
  onRetry,
}: TextResultCardProps): ReactElement {
  const styles = useStyles();
  const { status, text, fraction, errorCode } = task;
  const isRunning = status === 'running';
  const retryAction = { label: 'Retry', onPress: onRetry };
  return (
    <>
      {(isRunning || text !== '') && (
        <View style={[styles.card, isTinted && styles.tinted]}>
          <View style={styles.body}>
            {isRunning && fraction > 0 && <ProgressBar label="Progress" fraction={fraction} />}
            {text === '' ? (
              <View style={styles.waiting}>
                <Spinner label="Working" />
                <Text variant="small" color="textSecondary">
                  Reading your text…
                </Text>
              </View>
            ) : (
              children
            )}
          </View>
          {!isRunning && <View style={styles.controls}>{controls}</View>}
        </View>
      )}
      {status === 'stopped' && (
        <Notice
          tone="textSecondary"
          icon="stop-circle-outline"
          text="Stopped before the end."
          action={retryAction}
        />
      )}
      {status === 'failed' && (
        <Notice text={getErrorCodeText(errorCode, TEXT_TASK_ERROR_TEXTS)} action={retryAction} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tinted: { borderWidth: 0, backgroundColor: getTint(colors.accent) },
    body: { minHeight: 88, gap: spacing.md, padding: spacing.lg },
    waiting: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    controls: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      padding: spacing.xs,
      paddingTop: 0,
    },
  })
);
