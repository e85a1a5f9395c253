import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../design';

/** Asks before the screen closes while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean, message: string): void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
