import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRuntime } from './RuntimeProvider';

export function useIsPremium(): boolean {
  return useStore(useRuntime().premium.store, state => state.isPremium);
}

/** Returns a function that runs `action` for a Premium user, and otherwise opens Premium. */
export function usePremiumGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return action => (isPremium ? action() : navigation.navigate('Premium'));
}
