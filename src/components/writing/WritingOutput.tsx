import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../common';
import { createThemedStyles, getTint, Span, Text } from '../../design';
import type { TextTaskState } from '../../state';
import { listCorrections, type WritingRequest } from '../../writing';
import { Markdown } from '../markdown/Markdown';

export function WritingOutput({
  request,
  task,
}: {
  request: WritingRequest;
  task: TextTaskState;
}): ReactElement {
  if (request.action === 'code' || request.action === 'summarize')
    return <Markdown text={task.text} isStreaming={task.status === 'running'} />;
  if (request.action === 'grammar' && task.status === 'done')
    return <Corrections original={request.text} corrected={task.text} />;
  return <Text selectable>{task.text}</Text>;
}

function Corrections({
  original,
  corrected,
}: {
  original: string;
  corrected: string;
}): ReactElement {
  const styles = useStyles();
  const spans = useMemo(() => listCorrections(original, corrected), [original, corrected]);
  if (!spans) return <Text selectable>{corrected}</Text>;

  const changeCount = spans.filter(
    (span, index) => span.type !== 'kept' && (spans[index - 1]?.type ?? 'kept') === 'kept'
  ).length;
  return (
    <>
      <Text variant="small" font="semibold" color="success">
        {changeCount === 0 ? 'Nothing to fix' : formatCount(changeCount, 'correction')}
      </Text>
      <Text>
        {spans.map(({ text, type }, index) => (
          <Fragment key={index}>
            {/* A word and its replacement would otherwise read, and wrap, as one. */}
            {type === 'added' && spans[index - 1]?.type === 'removed' && ' '}
            <Span style={type !== 'kept' && styles[type]}>{text}</Span>
          </Fragment>
        ))}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    added: {
      color: colors.success,
      backgroundColor: getTint(colors.success),
      textDecorationLine: 'underline',
    },
    removed: {
      color: colors.danger,
      backgroundColor: getTint(colors.danger),
      textDecorationLine: 'line-through',
    },
  })
);
