import { useCallback } from 'react';
import { useDialogs } from '../design';
import { useServices } from './RuntimeProvider';

export function useCopyText(): (text: string) => void {
  const { clipboard, device } = useServices();
  const { showToast } = useDialogs();
  return useCallback(
    text => {
      clipboard.writeText(text);
      device.playHaptic('selection');
      showToast('Copied');
    },
    [clipboard, device, showToast]
  );
}
