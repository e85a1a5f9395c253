import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { openPhotoPicker } from 'react-native-permissions';
import { AppError } from '../common';
import {
  PHOTO_SIZE_PIXELS,
  type ImageResizer,
  type Permissions,
  type PhotoLibrary,
} from '../native';
import { resolvePath } from './phonePaths';

/** iOS finds a cursor by walking from the first photo, so pages are large. */
const PAGE_SIZE = 2000;
const JPEG_QUALITY = 0.9;
const LOAD_THUMBNAIL_API_LEVEL = 29;

async function writeSystemThumbnail(
  assetId: string,
  sidePixels: number,
  destinationPath: string
): Promise<void> {
  const { thumbnailBase64 } = await CameraRoll.getPhotoThumbnail(assetId, {
    allowNetworkAccess: false,
    targetSize: { width: sidePixels, height: sidePixels },
    quality: JPEG_QUALITY,
  }).catch(cause => {
    throw new AppError('image_unreadable', `No local image for ${assetId}: ${cause}`, { cause });
  });
  await RNFS.writeFile(resolvePath(destinationPath), thumbnailBase64, 'base64');
}

/** An `assetId` is a ph:// URI on iOS and a content:// URI on Android. */
export function createPhonePhotoLibrary(
  imageResizer: ImageResizer,
  permissions: Permissions
): PhotoLibrary {
  return {
    async listPhotos(cursor) {
      const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
        first: PAGE_SIZE,
        after: cursor ?? undefined,
        assetType: 'Photos',
        include: [],
      });
      return {
        photos: edges.map(({ node }) => ({
          assetId: node.image.uri,
          takenAtMs: Math.round(node.timestamp * 1000),
          modifiedAtMs: Math.round(node.modificationTimestamp * 1000),
        })),
        nextCursor: pageInfo.has_next_page ? (pageInfo.end_cursor ?? null) : null,
      };
    },
    async writePhotoCopy(assetId, size, destinationPath) {
      const sidePixels = PHOTO_SIZE_PIXELS[size];
      // Android keeps only small thumbnails. Its media store lists no cloud photos, so the original is local.
      if (
        Platform.OS === 'android' &&
        (size === 'full' || Platform.Version < LOAD_THUMBNAIL_API_LEVEL)
      ) {
        await imageResizer.writeUprightCopy(assetId, destinationPath, {
          maxWidth: sidePixels,
          maxHeight: sidePixels,
          format: 'jpeg',
        });
      } else {
        await writeSystemThumbnail(assetId, sidePixels, destinationPath);
      }
    },
    async chooseMorePhotos() {
      // Android shows its selection sheet when the permission is requested again.
      await (Platform.OS === 'ios' ? openPhotoPicker() : permissions.requestPermission('photos'));
    },
  };
}
