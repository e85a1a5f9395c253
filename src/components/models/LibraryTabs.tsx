import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, spacing } from '../../design';
import type { ModelTask } from '../../models';
import { HubBrowser } from './hub/HubBrowser';
import { InstalledModels } from './InstalledModels';
import { SuggestedModels } from './SuggestedModels';

const TABS = [
  { value: 'installed', label: 'On this phone' },
  { value: 'suggested', label: 'Suggested' },
  { value: 'hub', label: 'Hub' },
] as const;

export type LibraryTab = (typeof TABS)[number]['value'];

interface LibraryTabsProps {
  tab: LibraryTab;
  task?: ModelTask;
  onChangeTab(tab: LibraryTab): void;
  onImport(): void;
}

export function LibraryTabs({ tab, task, onChangeTab, onImport }: LibraryTabsProps): ReactElement {
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl label="Model sources" options={TABS} value={tab} onChange={onChangeTab} />
      </View>
      {tab === 'installed' && (
        <InstalledModels
          task={task}
          onImport={onImport}
          onShowSuggested={() => onChangeTab('suggested')}
        />
      )}
      {tab === 'suggested' && (
        <SuggestedModels task={task} onImport={onImport} onShowHub={() => onChangeTab('hub')} />
      )}
      {tab === 'hub' && (
        <HubBrowser task={task} onDownloadStarted={() => onChangeTab('installed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
