import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { models } from '../../database/schema/models';
import { Card, IconTile, spacing, Text, Touchable } from '../../design';
import { findMissingTask } from '../../models';
import { useLiveQuery } from '../../state';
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

function Tile({ title, subtitle, icon, tone, route, requiredTasks }: HomeTile): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { data: missingTask } = useLiveQuery(['missingTask', requiredTasks], [models], database =>
    findMissingTask(database, requiredTasks)
  );
  const caption = missingTask ? 'Get model' : subtitle;

  function openTile(): void {
    if (missingTask) navigation.navigate('GetModel', { task: missingTask });
    else navigation.navigate(route);
  }

  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      onPress={openTile}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Card style={styles.card}>
        <IconTile name={icon} tone={missingTask ? 'textSecondary' : tone} />
        <View style={styles.texts}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={missingTask ? 'accent' : 'textMuted'}
            font={missingTask ? 'semibold' : 'regular'}
          >
            {caption}
          </Text>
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
  title: { fontSize: 15 },
});
