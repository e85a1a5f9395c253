import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Attachment } from '../../../chat';
import { formatCount } from '../../../common';
import { createThemedStyles, IconTile, radius, spacing, Text } from '../../../design';
import { useServices } from '../../../state';

const TILE_SIZE = 40;

function describeAttachment({ kind, pageCount, emptyPageCount }: Attachment): string {
  if (kind === 'image') return 'Stays on this phone';
  if (kind === 'text' && pageCount === 1) return 'Text';
  const pagesText = formatCount(pageCount, 'page');
  return kind === 'pdf' && emptyPageCount > 0
    ? `${pagesText} · ${emptyPageCount} without text`
    : pagesText;
}

interface AttachmentCardProps {
  attachment: Attachment;
  /** A control at the end. */
  children?: ReactNode;
}

export function AttachmentCard({ attachment, children }: AttachmentCardProps): ReactElement {
  const styles = useStyles();
  const { getFileUri } = useServices();
  const { kind, name, localPath } = attachment;
  return (
    <View style={styles.card}>
      {localPath ? (
        <Image aria-label={name} source={{ uri: getFileUri(localPath) }} style={styles.thumbnail} />
      ) : (
        <IconTile
          name="file-document-outline"
          tone={kind === 'pdf' ? 'danger' : 'accent'}
          size={TILE_SIZE}
        />
      )}
      <View style={[styles.labels, !children && styles.lastLabels]}>
        <Text variant="small" font="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {describeAttachment(attachment)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      maxWidth: 264,
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.tile },
    labels: { flexShrink: 1, paddingStart: 10, paddingVertical: 10 },
    lastLabels: { paddingEnd: spacing.lg },
  })
);
