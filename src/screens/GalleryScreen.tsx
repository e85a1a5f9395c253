import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobList } from '../components/create/JobList';
import { useJobs } from '../components/create/useJobs';
import { GalleryGrid } from '../components/gallery/GalleryGrid';
import { isPremiumType, listFinishedCreations, type CreationType } from '../creations';
import { creations } from '../database/schema/creations';
import {
  Button,
  ChipGroup,
  EmptyState,
  IconButton,
  LargeHeader,
  LoadingState,
  Screen,
  spacing,
} from '../design';
import { useLiveQuery, usePremiumGate } from '../state';

const FIRST_PAGE_SIZE = 120;
const CREATE_TABS = { image: 'Image', video: 'Video', music: 'Music', upscale: 'Upscale' } as const;
const FILTERS: { value: CreationType | null; label: string; emptyTitle: string }[] = [
  { value: null, label: 'All', emptyTitle: 'Nothing here yet' },
  { value: 'image', label: 'Images', emptyTitle: 'No images yet' },
  { value: 'video', label: 'Videos', emptyTitle: 'No videos yet' },
  { value: 'music', label: 'Music', emptyTitle: 'No music yet' },
  { value: 'upscale', label: 'Upscaled', emptyTitle: 'No upscaled photos yet' },
];

export function GalleryScreen(): ReactElement {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const [filter, setFilter] = useState(FILTERS[0]);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const type = filter.value;
  const jobs = useJobs().filter(job => type === null || job.type === type);
  const { data: summaries } = useLiveQuery(['gallery', type, limit], [creations], database =>
    listFinishedCreations(database, type, limit)
  );

  function createFilteredType(): void {
    const openCreate = (): void =>
      navigation.navigate('Create', { screen: CREATE_TABS[type ?? 'image'] });
    if (type && isPremiumType(type)) runWithPremium(openCreate);
    else openCreate();
  }

  function renderContent(): ReactElement {
    if (!summaries) return <LoadingState />;
    if (summaries.length > 0 || jobs.length > 0) {
      return (
        <GalleryGrid
          key={type}
          summaries={summaries}
          header={<JobList activeTitle="In progress" jobs={jobs} />}
          onEndReached={() => setLimit(Math.max(limit, summaries.length * 2))}
        />
      );
    }
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={filter.emptyTitle}
        message="Images, videos and music that you make are kept here, on this phone only."
      >
        <Button icon="creation" label="Create something" onPress={createFilteredType} />
      </EmptyState>
    );
  }

  const header = (
    <LargeHeader title="Gallery">
      <IconButton
        icon="plus"
        variant="secondary"
        label="New creation"
        onPress={() => navigation.navigate('Create')}
      />
    </LargeHeader>
  );
  return (
    <Screen hasTabBar isWide header={header}>
      <View style={styles.filters}>
        <ChipGroup
          label="Type"
          options={FILTERS.map(value => ({ value, label: value.label }))}
          value={filter}
          onChange={value => {
            setFilter(value);
            setLimit(FIRST_PAGE_SIZE);
          }}
        />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg } });
