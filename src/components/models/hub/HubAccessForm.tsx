import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorText } from '../../../common';
import { Button, Notice, Text, TextField } from '../../../design';
import { HUB_ERROR_TEXTS, saveHubToken } from '../../../hub';
import { useActionRunner, useRuntime } from '../../../state';
import { HUB_TOKEN_QUERY_KEY, useHasHubToken } from './useHasHubToken';

export interface HubAccessFormProps {
  /** The repository that refused access, if one did. */
  repoId: string | null;
  onSaved(): void;
}

export function HubAccessForm({ repoId, onSaved }: HubAccessFormProps): ReactElement {
  const { hub, services } = useRuntime();
  const runAction = useActionRunner();
  const queryClient = useQueryClient();
  const { data: hasToken } = useHasHubToken();
  const [token, setToken] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  function openPage(url: string): void {
    runAction(() => services.device.openUrl(url));
  }

  async function submitToken(): Promise<void> {
    try {
      await saveHubToken(services.secretStore, token);
    } catch (error) {
      return setErrorText(getErrorText(error, HUB_ERROR_TEXTS));
    }
    queryClient.setQueryData(HUB_TOKEN_QUERY_KEY, true);
    onSaved();
  }

  return (
    <>
      {repoId ? (
        <>
          <Notice tone="warning" icon="lock-outline" text={HUB_ERROR_TEXTS.access_denied} />
          <Button
            label="Open the model’s page"
            icon="open-in-new"
            variant="secondary"
            onPress={() => openPage(hub.getRepositoryPageUrl(repoId))}
          />
        </>
      ) : (
        <Text color="textSecondary">
          Only gated models need a token from your ModelScope account.
        </Text>
      )}
      <TextField
        label="Access token"
        hint="Kept in this phone’s keychain, and sent only for gated models."
        error={errorText}
        value={token}
        onChangeText={setToken}
        onSubmitEditing={submitToken}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label="Save token" disabled={token.trim() === ''} onPress={submitToken} />
      {repoId && hasToken && (
        <Button label="Try the saved token again" variant="secondary" onPress={onSaved} />
      )}
      <Button
        isCompact
        label="Get a token"
        variant="link"
        onPress={() => openPage(hub.getTokenPageUrl())}
      />
    </>
  );
}
