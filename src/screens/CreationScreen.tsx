import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PermissionCard } from '../components/app/PermissionCard';
import { useCreation } from '../components/create/useCreation';
import { CreationActionTiles } from '../components/gallery/CreationActionTiles';
import { CreationFacts } from '../components/gallery/CreationFacts';
import { CreationMedia } from '../components/gallery/CreationMedia';
import {
  CREATION_TYPES,
  getAspectRatio,
  getCreationTitle,
} from '../components/gallery/describeCreation';
import { useCreationActions } from '../components/gallery/useCreationActions';
import { ZoomableImage } from '../components/media/ZoomableImage';
import type { Creation } from '../creations';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  ScrollContent,
  SegmentedControl,
  spacing,
  StackHeader,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { useServices } from '../state';

const UPSCALE_VIEWS = [
  { value: true, label: 'Compare' },
  { value: false, label: 'Zoom' },
];

export function CreationScreen({ route }: RootScreenProps<'Creation'>): ReactElement {
  const creation = useCreation(route.params.creationId);
  if (creation) return <CreationView creation={creation} />;
  return (
    <Screen header={<StackHeader title="Gallery" />}>
      {creation === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="trash-can-outline"
          title="Deleted"
          message="This is no longer in your Gallery."
        />
      )}
    </Screen>
  );
}

function CreationView({ creation }: { creation: Creation }): ReactElement {
  const { getFileUri } = useServices();
  const actions = useCreationActions(creation);
  const [isComparing, setIsComparing] = useState(true);
  const { type, outputPath } = creation;
  const isZoomable = type === 'image' || (type === 'upscale' && !isComparing);

  const header = (
    <StackHeader title={CREATION_TYPES[type].label}>
      <IconButton
        icon="trash-can-outline"
        label="Delete creation"
        onPress={actions.deleteCreation}
      />
    </StackHeader>
  );
  return (
    <Screen
      header={header}
      footer={
        <Button icon="tune-variant" label="Use these settings" onPress={actions.reuseSettings} />
      }
    >
      {/* The media stays outside the scroll view, which would compete with its gestures. */}
      <View style={styles.media}>
        {isZoomable ? (
          <ZoomableImage
            uri={getFileUri(outputPath)}
            label={getCreationTitle(creation)}
            aspectRatio={getAspectRatio(creation)}
          />
        ) : (
          <CreationMedia creation={creation} />
        )}
      </View>
      <ScrollContent style={styles.details} contentContainerStyle={styles.detailsContent}>
        {actions.isSavingDenied && <PermissionCard permission="savePhotos" />}
        {type === 'upscale' && (
          <SegmentedControl
            label="View"
            options={UPSCALE_VIEWS}
            value={isComparing}
            onChange={setIsComparing}
          />
        )}
        <CreationActionTiles creation={creation} actions={actions} />
        <CreationFacts creation={creation} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  media: { flex: 1, marginBottom: spacing.sm },
  details: { flexGrow: 0, maxHeight: '55%' },
  detailsContent: { paddingBottom: spacing.xs },
});
