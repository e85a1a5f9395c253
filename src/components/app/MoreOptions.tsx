import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListGroup, ListRow, spacing } from '../../design';

export function MoreOptions({
  summary,
  children,
}: {
  summary: string;
  children: ReactNode;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListGroup>
      <ListRow
        title="More options"
        subtitle={summary}
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.options}>{children}</View>}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg, padding: spacing.lg },
});
