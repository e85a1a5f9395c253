import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../common';
import { OfflineNotice } from '../components/app/OfflineNotice';
import { StarterChoiceRow } from '../components/models/StarterChoiceRow';
import { useCatalogDownload } from '../components/models/useCatalogDownload';
import { Button, Logo, Screen, ScrollContent, Section, spacing, Text } from '../design';
import {
  createCatalogRequest,
  listStarterChoices,
  sumSizeBytes,
  type DownloadOptions,
} from '../models';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useIsOnline, useRuntime } from '../state';

export function FirstRunScreen({ navigation }: RootScreenProps<'FirstRun'>): ReactElement {
  const { modelDownloads, settings, totalMemoryBytes } = useRuntime();
  const isOnline = useIsOnline();
  const runAction = useActionRunner();

  const [selectedIndex, setSelectedIndex] = useState(0);
  const choices = listStarterChoices(totalMemoryBytes);
  const { entries } = choices[selectedIndex];
  const [chatEntry, ...otherEntries] = entries;
  const sizeBytes = sumSizeBytes(entries);
  const { isStarting, accessSheet, downloadEntry } = useCatalogDownload(chatEntry, {
    sizeBytes,
    onStarted: downloadOtherEntries,
  });

  async function finishFirstRun(routeNames: ('Main' | 'Chat')[]): Promise<void> {
    await settings.updateSettings({ hasCompletedFirstRun: true });
    navigation.reset({ index: routeNames.length - 1, routes: routeNames.map(name => ({ name })) });
  }

  async function downloadOtherEntries(options: DownloadOptions): Promise<void> {
    // Chat works without the other models, so their failure must not keep the user here.
    await finishFirstRun(['Main', 'Chat']);
    for (const entry of otherEntries)
      await modelDownloads.startDownload(createCatalogRequest(entry), options);
  }

  const footer = (
    <>
      <OfflineNotice />
      <Button
        label={`Download ${formatBytes(sizeBytes)}`}
        icon="download"
        disabled={!isOnline}
        isLoading={isStarting}
        onPress={downloadEntry}
      />
      <Button
        label="Look around first"
        variant="ghost"
        onPress={() => runAction(() => finishFirstRun(['Main']))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={64} />
          <Text role="heading" variant="display">
            {'AI that stays\non your phone'}
          </Text>
          <Text color="textSecondary">
            No account. Download a model once, then chat anywhere, even in airplane mode.
          </Text>
        </View>
        <Section title="Picked for this phone">
          <View role="radiogroup" aria-label="First model" style={styles.choices}>
            {choices.map((choice, index) => (
              <StarterChoiceRow
                key={choice.tier}
                choice={choice}
                isSelected={index === selectedIndex}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </View>
        </Section>
      </ScrollContent>
      {accessSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  choices: { gap: spacing.sm },
});
