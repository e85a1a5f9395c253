import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText, type ErrorTexts } from '../common';
import type { DatabaseErrorCode } from '../database';
import { Button, EmptyState, Logo, Screen } from '../design';
import type { RuntimeState } from '../state';

const LAUNCH_ERROR_TEXTS: ErrorTexts<DatabaseErrorCode> = {
  database_unreadable:
    'Your saved data couldn’t be opened. Nothing was deleted. Check that your phone has free space, then try again.',
  database_too_new: 'Your data was saved by a newer version of Atoll. Update the app to open it.',
  migration_failed:
    'Your saved data couldn’t be updated for this version. Nothing was deleted. Free some space, then try again.',
};

interface LaunchScreenProps {
  state: RuntimeState;
  onRetry(): void;
}

export function LaunchScreen({ state, onRetry }: LaunchScreenProps): ReactElement {
  return (
    <Screen>
      {state.status === 'failed' ? (
        <EmptyState
          icon="database-alert-outline"
          tone="warning"
          title="Atoll couldn’t start"
          message={getErrorText(state.error, LAUNCH_ERROR_TEXTS)}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      ) : (
        <View style={styles.logo}>
          <Logo size={96} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
