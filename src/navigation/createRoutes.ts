import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { Photo, SettingsOf } from '../creations';

/** Parameters fill in a tab's form. */
export type CreateTabParams = {
  Image: { settings: SettingsOf<'image'> } | undefined;
  Video: { settings?: SettingsOf<'video'>; photo: Photo } | undefined;
  Music: { settings: SettingsOf<'music'> } | undefined;
  Upscale: { settings?: SettingsOf<'upscale'>; photo: Photo } | undefined;
};

export type CreateTabProps<Name extends keyof CreateTabParams> = BottomTabScreenProps<
  CreateTabParams,
  Name
>;
