import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  CREATION_ERROR_TEXTS,
  getCreationSettings,
  isPremiumType,
  type Creation,
  type Photo,
} from '../../creations';
import { useDialogs } from '../../design';
import { createFileName, getAbsolutePath } from '../../native';
import type { CreateTabParams } from '../../navigation/createRoutes';
import { useActionRunner, usePermission, usePremiumGate, useRuntime } from '../../state';
import { getCreationTitle } from './describeCreation';

type CreateTarget = NavigatorScreenParams<CreateTabParams>;

export interface CreationActions {
  isSavingDenied: boolean;
  reuseSettings(): void;
  upscaleImage(): void;
  animateImage(): void;
  shareCreation(): void;
  saveToPhotos(): void;
  deleteCreation(): void;
}

export function useCreationActions(creation: Creation): CreationActions {
  const navigation = useNavigation();
  const { creations, services } = useRuntime();
  const { confirmAction, showToast } = useDialogs();
  const runAction = useActionRunner(CREATION_ERROR_TEXTS);
  const runWithPremium = usePremiumGate();
  const { isDenied, requestPermission } = usePermission('savePhotos');
  const { id, type, outputPath, sourcePath } = creation;

  function preparePhoto(path: string): Promise<Photo> {
    return creations.preparePhoto(getAbsolutePath(services.fileSystem, path));
  }

  function openCreate(getTarget: () => Promise<CreateTarget>): void {
    runAction(async () => navigation.navigate('Create', await getTarget(), { pop: true }));
  }

  async function getReuseTarget(): Promise<CreateTarget> {
    const settings = getCreationSettings(creation);
    switch (settings.type) {
      case 'image':
        return { screen: 'Image', params: { settings } };
      case 'music':
        return { screen: 'Music', params: { settings } };
      case 'video':
        return {
          screen: 'Video',
          params: { settings, photo: await preparePhoto(sourcePath ?? outputPath) },
        };
      case 'upscale':
        return {
          screen: 'Upscale',
          params: { settings, photo: await preparePhoto(sourcePath ?? outputPath) },
        };
    }
  }

  return {
    isSavingDenied: isDenied,
    reuseSettings: () =>
      isPremiumType(type)
        ? runWithPremium(() => openCreate(getReuseTarget))
        : openCreate(getReuseTarget),
    upscaleImage: () =>
      openCreate(async () => ({
        screen: 'Upscale',
        params: { photo: await preparePhoto(outputPath) },
      })),
    animateImage: () =>
      runWithPremium(() =>
        openCreate(async () => ({
          screen: 'Video',
          params: { photo: await preparePhoto(outputPath) },
        }))
      ),
    shareCreation() {
      const fileName = createFileName(
        getCreationTitle(creation),
        outputPath.slice(outputPath.lastIndexOf('.') + 1)
      );
      runAction(() => services.sharing.shareFile(outputPath, fileName));
    },
    saveToPhotos: () =>
      runAction(async () => {
        if (!(await requestPermission())) return;
        await services.photoSaver.saveToPhotos(outputPath, type === 'video' ? 'video' : 'photo');
        showToast('Saved to Photos');
      }),
    deleteCreation: () =>
      runAction(async () => {
        const isConfirmed = await confirmAction({
          title: 'Delete this creation?',
          message: 'It’s removed from Atoll for good. Copies that you saved or shared stay.',
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await creations.deleteCreation(id);
        navigation.goBack();
      }),
  };
}
