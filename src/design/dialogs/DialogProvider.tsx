import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '../Sheet';
import { DialogContent } from './DialogContent';
import { createDialogs, DialogsContext, useDialogs } from './dialogStore';
import { ToastView } from './ToastView';

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogs] = useState(createDialogs);
  return (
    <DialogsContext value={dialogs}>
      {children}
      <DialogHost />
    </DialogsContext>
  );
}

function DialogHost(): ReactElement {
  const { store } = useDialogs();
  const { queue, toast } = useStore(store);
  const hideToast = useCallback(() => store.setState({ toast: null }), [store]);
  const current = queue.at(0);

  function dismissCurrent(): void {
    // These have no effect when the user's choice has already resolved the request.
    if (current?.request.type === 'confirm') current.request.resolve(false);
    if (current?.request.type === 'text') current.request.resolve(null);
    store.setState(state => ({ queue: state.queue.filter(entry => entry !== current) }));
  }

  return (
    <>
      {current && (
        <Sheet key={current.id} title={current.request.title} onClose={dismissCurrent}>
          {closeSheet => <DialogContent request={current.request} closeSheet={closeSheet} />}
        </Sheet>
      )}
      {toast && <ToastView toast={toast} onExpire={hideToast} />}
    </>
  );
}
