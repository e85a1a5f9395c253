import type { ComponentProps, ReactElement } from 'react';
import { Button, Notice } from '../../design';
import { usePurchase, type PurchaseResult } from './usePurchase';

const RESULT_NOTICES: Record<PurchaseResult, ComponentProps<typeof Notice> | null> = {
  purchased: null,
  pending: {
    tone: 'warning',
    icon: 'clock-outline',
    text: 'Your purchase is waiting for approval. Premium unlocks once the store confirms it.',
  },
  canceled: {
    tone: 'textSecondary',
    icon: 'information-outline',
    text: 'Purchase canceled. You weren’t charged.',
  },
  failed: { text: 'The store couldn’t complete the purchase.' },
  nothing_to_restore: {
    tone: 'textSecondary',
    icon: 'information-outline',
    text: 'This store account hasn’t bought Premium.',
  },
  restore_failed: {
    text: 'Your purchase couldn’t be restored. Check your connection and try again.',
  },
};

export function PurchaseControls(): ReactElement {
  const { price, isStoreUnreachable, runningAction, result, startAction, reloadPrice } =
    usePurchase();
  const notice = result && RESULT_NOTICES[result];
  const buyLabel = result === 'failed' ? 'Try again' : `Buy${price ? ` for ${price}` : ''}`;
  return (
    <>
      {notice && <Notice {...notice} />}
      {isStoreUnreachable && !notice && (
        <Notice
          tone="warning"
          icon="wifi-off"
          text="The store can’t be reached. Check your connection."
        />
      )}
      {isStoreUnreachable ? (
        <Button label="Try again" onPress={reloadPrice} />
      ) : (
        <Button
          label={buyLabel}
          isLoading={!price || runningAction === 'buy'}
          disabled={runningAction !== null}
          onPress={() => startAction('buy')}
        />
      )}
      <Button
        label="Restore purchase"
        variant="ghost"
        isLoading={runningAction === 'restore'}
        disabled={runningAction !== null}
        onPress={() => startAction('restore')}
      />
    </>
  );
}
