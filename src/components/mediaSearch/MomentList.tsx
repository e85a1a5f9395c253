import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formatCount, formatTimestamp } from '../../common';
import { videoFrames } from '../../database/schema/mediaSearch';
import {
  Button,
  createThemedStyles,
  Icon,
  ListGroup,
  LoadingState,
  MessageCard,
  radius,
  Section,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../../design';
import { findMoments, type Moment, type Video } from '../../mediaSearch';
import { useLiveQuery, useServices } from '../../state';
import type { TextQuery } from './useSearchQuery';

interface MomentRowProps {
  moment: Moment;
  isBest: boolean;
  isSelected: boolean;
  onPress(): void;
}

function MomentRow({
  moment: { startSec, endSec, framePath },
  isBest,
  isSelected,
  onPress,
}: MomentRowProps): ReactElement {
  const styles = useStyles();
  const { getFileUri } = useServices();
  const isLargeText = useIsLargeText();
  const details = [endSec > startSec && `Until ${formatTimestamp(endSec)}`, isBest && 'Best match']
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      aria-label={`Play from ${formatTimestamp(startSec)}`}
      accessibilityHint={details}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Image source={{ uri: getFileUri(framePath) }} resizeMode="contain" style={styles.frame} />
      <View style={styles.texts}>
        <Text variant="label" color={isSelected ? 'accent' : 'textPrimary'}>
          {formatTimestamp(startSec)}
        </Text>
        {details ? (
          <Text variant="small" color="textMuted">
            {details}
          </Text>
        ) : null}
      </View>
      {!isLargeText && (
        <Icon
          name={isSelected ? 'play-circle' : 'play-circle-outline'}
          size={28}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      )}
    </Touchable>
  );
}

interface MomentListProps {
  video: Video;
  query: TextQuery;
  isSampled: boolean;
  selectedSec: number | undefined;
  onPlay(startSec: number): void;
}

/** Searches again after each sampled batch. Give it a `key` for each query. */
export function MomentList({
  video,
  query,
  isSampled,
  selectedSec,
  onPlay,
}: MomentListProps): ReactElement {
  const [showsClosest, setShowsClosest] = useState(false);
  const { data: results } = useLiveQuery(
    ['moments', video.id, query.modelId, query.text],
    [videoFrames],
    database => findMoments(database, video, query)
  );
  if (!results) return <LoadingState />;

  const { moments, hasGoodMatch } = results;
  if (!hasGoodMatch && !showsClosest) {
    return (
      <MessageCard
        icon="movie-search-outline"
        title={isSampled ? 'No good match' : 'No good match yet'}
        message={
          isSampled
            ? `Nothing in this video looks like “${query.text}”.`
            : 'Part of the video hasn’t been scanned yet.'
        }
      >
        {moments.length > 0 && (
          <Button
            variant="secondary"
            label="Show closest moments"
            onPress={() => setShowsClosest(true)}
          />
        )}
      </MessageCard>
    );
  }
  return (
    <Section title={hasGoodMatch ? formatCount(moments.length, 'moment') : 'Closest moments'}>
      <ListGroup>
        {moments.map((moment, index) => (
          <MomentRow
            key={moment.startSec}
            moment={moment}
            isBest={hasGoodMatch && index === 0}
            isSelected={moment.startSec === selectedSec}
            onPress={() => onPlay(moment.startSec)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    selected: { backgroundColor: colors.surfaceRaised },
    frame: {
      width: 96,
      height: 54,
      borderRadius: radius.tile - spacing.xs,
      backgroundColor: colors.scrim,
    },
    texts: { flex: 1 },
  })
);
