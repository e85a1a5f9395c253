import { formatTimestamp } from '../../common';
import {
  getCreationSettings,
  IMAGE_STYLES,
  type Creation,
  type CreationType,
} from '../../creations';
import type { IconName } from '../../design';
import type { CameraMove } from '../../inference';

export const CREATION_TYPES: Record<CreationType, { label: string; icon: IconName }> = {
  image: { label: 'Image', icon: 'image-outline' },
  video: { label: 'Camera motion', icon: 'movie-open-outline' },
  music: { label: 'Audio', icon: 'music-note-outline' },
  upscale: { label: 'Upscaled photo', icon: 'magnify-plus-outline' },
};

export const CAMERA_MOVE_OPTIONS: Record<CameraMove, { label: string; icon: IconName }> = {
  zoom_in: { label: 'Zoom in', icon: 'arrow-expand-all' },
  zoom_out: { label: 'Zoom out', icon: 'arrow-collapse-all' },
  pan_left: { label: 'Pan left', icon: 'arrow-left' },
  pan_right: { label: 'Pan right', icon: 'arrow-right' },
  rise: { label: 'Rise', icon: 'arrow-up' },
  orbit: { label: 'Orbit', icon: 'rotate-360' },
};

export const MUSIC_MODE_LABELS = { track: 'Track', effect: 'Sound effect' };

export function getCreationTitle({ prompt, type }: Pick<Creation, 'prompt' | 'type'>): string {
  return prompt ?? CREATION_TYPES[type].label;
}

export function getAspectRatio({ width, height }: Pick<Creation, 'width' | 'height'>): number {
  return width && height ? width / height : 1;
}

/** Returns the settings that the detail view shows, by label. */
export function listCreationFacts(creation: Creation): Record<string, string> {
  const settings = getCreationSettings(creation);
  const size = `${creation.width} × ${creation.height}`;
  const length = formatTimestamp(creation.durationSec ?? 0);
  switch (settings.type) {
    case 'image':
      return {
        Seed: String(settings.seed),
        Steps: String(settings.stepCount),
        Size: size,
        ...(settings.style !== 'none' && { Style: IMAGE_STYLES[settings.style].label }),
        ...(settings.negativePrompt !== '' && { 'Negative prompt': settings.negativePrompt }),
      };
    case 'upscale':
      return { Factor: `${settings.factor}×`, Size: size };
    case 'video':
      return { Move: CAMERA_MOVE_OPTIONS[settings.move].label, Length: length, Size: size };
    case 'music':
      return {
        Type: MUSIC_MODE_LABELS[settings.mode],
        Length: length,
        Seed: String(settings.seed),
      };
  }
}
