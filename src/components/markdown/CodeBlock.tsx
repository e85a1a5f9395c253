import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, createThemedStyles, radius, spacing, Text } from '../../design';
import { useCopyText } from '../../state';
import { HighlightedCode, type HighlightedCodeProps } from './HighlightedCode';

export function CodeBlock(props: HighlightedCodeProps): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <Text
          variant="caption"
          font="medium"
          color="textMuted"
          numberOfLines={1}
          style={styles.language}
        >
          {props.language || 'code'}
        </Text>
        <Button
          isCompact
          variant="ghost"
          icon="content-copy"
          label="Copy code"
          onPress={() => copyText(props.code)}
        />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.code}>
        <HighlightedCode {...props} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    language: { flex: 1 },
    code: { flexDirection: 'column', padding: spacing.md },
  })
);
