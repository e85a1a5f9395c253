import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../state';

export type PurchaseResult =
  'purchased' | 'pending' | 'canceled' | 'failed' | 'nothing_to_restore' | 'restore_failed';

export interface Purchase {
  price: string | undefined;
  isStoreUnreachable: boolean;
  runningAction: 'buy' | 'restore' | null;
  result: PurchaseResult | undefined;
  startAction(action: 'buy' | 'restore'): void;
  reloadPrice(): void;
}

export function usePurchase(): Purchase {
  const { premium } = useRuntime();
  const priceQuery = useQuery({ queryKey: ['premiumPrice'], queryFn: premium.getPrice });
  const mutation = useMutation({
    mutationFn: (action: 'buy' | 'restore'): Promise<PurchaseResult> =>
      action === 'buy'
        ? premium.purchasePremium().catch(() => 'failed')
        : premium.restorePremium().then(
            isPremium => (isPremium ? 'purchased' : 'nothing_to_restore'),
            () => 'restore_failed'
          ),
  });
  return {
    price: priceQuery.data,
    isStoreUnreachable: priceQuery.isError,
    runningAction: mutation.isPending ? mutation.variables : null,
    result: mutation.data,
    startAction: mutation.mutate,
    reloadPrice: priceQuery.refetch,
  };
}
