import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../../common';
import { useDialogs } from '../../design';
import { useRuntime } from '../../state';

/** Work that cannot store its failure still looks as if it were running, so this gives the cause. */
export function DeferredWriteToast(): null {
  const hasDeferredWrites = useStore(useRuntime().database.hasDeferredWrites);
  const { showToast } = useDialogs();
  useEffect(() => {
    if (hasDeferredWrites) showToast(getErrorCodeText('disk_full'), 'danger');
  }, [hasDeferredWrites, showToast]);
  return null;
}
