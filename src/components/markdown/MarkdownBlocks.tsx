import type { MarkedToken } from 'marked';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, Icon, spacing, Text } from '../../design';
import { narrowTokens } from '../../markdown';
import { CodeBlock } from './CodeBlock';
import { InlineTokens } from './InlineTokens';
import { MarkdownTable } from './MarkdownTable';

interface BlocksProps {
  blocks: MarkedToken[];
  isStreaming?: boolean;
  isTight?: boolean;
}

export function MarkdownBlocks({
  blocks,
  isStreaming = false,
  isTight,
}: BlocksProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={isTight ? styles.tightBlocks : styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} isStreaming={isStreaming} />
      ))}
    </View>
  );
}

interface BlockProps {
  block: MarkedToken;
  isStreaming: boolean;
  listMarker?: string;
}

/** While streaming, open blocks are lexed anew on each token, so equal source means no change. */
function isBlockUnchanged(previous: BlockProps, next: BlockProps): boolean {
  if (previous.isStreaming !== next.isStreaming) return false;
  return (
    previous.block === next.block || (next.isStreaming && previous.block.raw === next.block.raw)
  );
}

const Block = memo(function BlockView({
  block,
  isStreaming,
  listMarker,
}: BlockProps): ReactElement | null {
  const styles = useStyles();
  switch (block.type) {
    case 'heading':
      return (
        <Text role="heading" variant={block.depth <= 2 ? 'title' : 'label'} style={styles.heading}>
          <InlineTokens tokens={block.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text>
          <InlineTokens tokens={block.tokens ?? [block]} />
        </Text>
      );
    case 'code':
      return (
        <CodeBlock
          code={block.text}
          language={block.lang?.split(/\s/)[0].toLowerCase() ?? ''}
          isStreaming={isStreaming}
        />
      );
    case 'table':
      return <MarkdownTable table={block} />;
    case 'list':
      return (
        <View style={styles.tightBlocks}>
          {block.items.map((item, index) => (
            <Block
              key={index}
              block={item}
              isStreaming={isStreaming}
              listMarker={block.ordered ? `${Number(block.start) + index}.` : '•'}
            />
          ))}
        </View>
      );
    case 'list_item':
      return (
        <View style={styles.listItem}>
          <Text color="textMuted" align="center" style={styles.listMarker}>
            {block.task ? (
              <Icon
                name={block.checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={18}
                color="textMuted"
              />
            ) : (
              listMarker
            )}
          </Text>
          <View style={styles.listContent}>
            <MarkdownBlocks isTight blocks={narrowTokens(block.tokens)} isStreaming={isStreaming} />
          </View>
        </View>
      );
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <MarkdownBlocks blocks={narrowTokens(block.tokens)} isStreaming={isStreaming} />
        </View>
      );
    case 'hr':
      return <View style={styles.rule} />;
    case 'html':
      return <Text>{block.text.trim()}</Text>;
    default:
      return null;
  }
}, isBlockUnchanged);

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    blocks: { gap: spacing.md },
    tightBlocks: { gap: spacing.xs },
    heading: { marginTop: spacing.xs },
    listItem: { flexDirection: 'row', gap: 6 },
    listMarker: { minWidth: 20 },
    listContent: { flex: 1 },
    quote: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.border },
    rule: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
  })
);
