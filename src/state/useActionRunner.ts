import { useCallback } from 'react';
import { getErrorCode, getErrorText, type ErrorTexts } from '../common';
import { useDialogs } from '../design';

/** Returns a function that runs what the user asked for, and shows a failure in `errorTexts`. */
export function useActionRunner(errorTexts?: ErrorTexts): (action: () => Promise<unknown>) => void {
  const { showToast } = useDialogs();
  return useCallback(
    action => {
      action().catch(error => {
        if (getErrorCode(error) !== 'aborted') showToast(getErrorText(error, errorTexts), 'danger');
      });
    },
    [showToast, errorTexts]
  );
}
