import type { ReactElement } from 'react';
import type { Creation } from '../../creations';
import { ActionTile, ActionTileRow } from '../media/ActionTiles';
import type { CreationActions } from './useCreationActions';

export function CreationActionTiles({
  creation: { type },
  actions,
}: {
  creation: Creation;
  actions: CreationActions;
}): ReactElement {
  return (
    <ActionTileRow>
      <ActionTile icon="export-variant" label="Share" onPress={actions.shareCreation} />
      {type !== 'music' && (
        <ActionTile icon="tray-arrow-down" label="Save to Photos" onPress={actions.saveToPhotos} />
      )}
      {type === 'image' && (
        <ActionTile icon="magnify-plus-outline" label="Upscale" onPress={actions.upscaleImage} />
      )}
      {(type === 'image' || type === 'upscale') && (
        <ActionTile icon="movie-open-outline" label="Animate" onPress={actions.animateImage} />
      )}
    </ActionTileRow>
  );
}
