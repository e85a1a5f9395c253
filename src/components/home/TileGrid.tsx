import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { models } from '../../database/schema/models';
import { Card, Icon, IconTile, spacing, Text, Touchable, type ColorName } from '../../design';
import { findMissingTask } from '../../models';
import { useIsPremium, useLiveQuery } from '../../state';
import type { HomeTile } from './homeSections';

const MIN_TILE_WIDTH = 166;

export function TileGrid({ tiles }: { tiles: HomeTile[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {tiles.map(tile => (
        <Tile key={tile.title} {...tile} />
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
  const { fontScale } = useWindowDimensions();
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

  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  // Until the query ends, the tile's caption and destination are unknown.
  if (!data) {
    return (
      <View style={tileStyle}>
        <Card style={styles.card}>
          <IconTile name={icon} tone={tone} />
        </Card>
      </View>
    );
  }

  const { caption, color, onPress } = getState();
  return (
    <Touchable aria-label={`${title}, ${caption}`} onPress={onPress} style={tileStyle}>
      <Card style={styles.card}>
        <IconTile name={icon} tone={color === 'accent' ? 'textSecondary' : tone} />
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingEnd: spacing.xs,
  },
  texts: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: { fontSize: 15 },
});
