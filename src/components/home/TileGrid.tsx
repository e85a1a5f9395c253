import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { models } from '../../database/schema/models';
import {
  Card,
  Icon,
  IconTile,
  MAX_CONTENT_WIDTH,
  spacing,
  Text,
  Touchable,
  useFontScale,
  type ColorName,
} from '../../design';
import { findMissingTask } from '../../models';
import { useIsPremium, useLiveQuery } from '../../state';
import type { HomeTile } from './homeSections';

const MIN_TILE_WIDTH = 158;
const TILE_GAP = 10;
const ICON_SIZE = 36;

/** Two columns where they fit. A tile that is alone in its row takes the whole width. */
export function TileGrid({ tiles }: { tiles: HomeTile[] }): ReactElement {
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const hasTwoColumns = gridWidth >= 2 * MIN_TILE_WIDTH * useFontScale() + TILE_GAP;
  return (
    <View style={styles.grid}>
      {tiles.map(tile => (
        <View key={tile.title} style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
          <Tile {...tile} />
        </View>
      ))}
    </View>
  );
}

function Tile({
  title,
  subtitle,
  icon,
  tone,
  route,
  requiredTasks,
  isPremium,
  savedWorkTable,
}: HomeTile): ReactElement {
  const navigation = useNavigation();

  const { data } = useLiveQuery(
    ['tile', title],
    savedWorkTable ? [models, savedWorkTable] : [models],
    async database => {
      const hasSavedWork =
        savedWorkTable !== undefined && (await database.$count(savedWorkTable)) > 0;
      return {
        hasSavedWork,
        missingTask: hasSavedWork ? null : await findMissingTask(database, requiredTasks),
      };
    }
  );
  const isLocked = !useIsPremium() && isPremium === true && !data?.hasSavedWork;
  const missingTask = data?.missingTask;

  function getState(): { caption: string; color: ColorName; onPress(): void } {
    if (isLocked)
      return {
        caption: 'Premium',
        color: 'premium',
        onPress: () => navigation.navigate('Premium'),
      };
    if (missingTask)
      return {
        caption: 'Get model',
        color: 'accent',
        onPress: () => navigation.navigate('GetModel', { task: missingTask }),
      };
    return { caption: subtitle, color: 'textMuted', onPress: () => navigation.navigate(route) };
  }

  // Until the query ends, the tile's caption and destination are unknown.
  if (!data) {
    return (
      <Card style={styles.card}>
        <IconTile name={icon} tone={tone} size={ICON_SIZE} />
      </Card>
    );
  }

  const { caption, color, onPress } = getState();
  return (
    <Touchable aria-label={`${title}, ${caption}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <IconTile name={icon} tone={color === 'accent' ? 'textSecondary' : tone} size={ICON_SIZE} />
        <View style={styles.texts}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <View style={styles.caption}>
            {isLocked && <Icon name="lock" size={12} color="premium" />}
            <Text
              variant="caption"
              color={color}
              font={color === 'textMuted' ? 'regular' : 'semibold'}
              style={styles.texts}
            >
              {caption}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingEnd: 2,
  },
  texts: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: { fontSize: 15 },
});
