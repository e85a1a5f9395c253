import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { McpServersRow } from '../components/mcp/McpServersRow';
import { ClearAllDataRow } from '../components/settings/ClearAllDataRow';
import { DefaultModelsRow } from '../components/settings/DefaultModelsRow';
import { HubTokenRow } from '../components/settings/HubTokenRow';
import { NetworkActivityRow } from '../components/settings/NetworkActivityRow';
import { StorageUseCard } from '../components/settings/StorageUseCard';
import { WebSearchSetting } from '../components/settings/WebSearchSetting';
import { SpeechVoiceRow } from '../components/speech/SpeechVoiceRow';
import {
  LargeHeader,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
} from '../design';
import { useActionRunner, useIsPremium, useRuntime, useSettings } from '../state';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { updateSettings } = useRuntime().settings;
  const { theme, customInstructions } = useSettings();
  const isPremium = useIsPremium();
  const runAction = useActionRunner();
  return (
    <Screen hasTabBar header={<LargeHeader title="Settings" />}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon="creation"
            tone="premium"
            title="Atoll Premium"
            subtitle="Video, music, Vibecode and MCP"
            badge={isPremium ? { label: 'Active', tone: 'premium' } : undefined}
            onPress={() => navigation.navigate('Premium')}
          />
        </ListGroup>
        <Section title="Assistant">
          <ListGroup>
            <ListRow
              icon="account-edit-outline"
              title="Custom instructions"
              subtitle={customInstructions || 'Tell Atoll how to answer'}
              subtitleLineCount={1}
              onPress={() => navigation.navigate('CustomInstructions')}
            />
            <SpeechVoiceRow />
            <McpServersRow />
          </ListGroup>
          <WebSearchSetting />
        </Section>
        <Section title="Models">
          <ListGroup>
            <DefaultModelsRow />
            <HubTokenRow />
          </ListGroup>
        </Section>
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={value => runAction(() => updateSettings({ theme: value }))}
          />
        </Section>
        <Section title="Storage">
          <StorageUseCard />
        </Section>
        <Section title="Privacy">
          <ListGroup>
            <NetworkActivityRow />
            <ClearAllDataRow />
          </ListGroup>
        </Section>
        <Section title="About">
          <ListGroup>
            <ListRow
              icon="scale-balance"
              tone="textSecondary"
              title="Licenses"
              subtitle="Atoll is open source"
              onPress={() => navigation.navigate('Licenses')}
            />
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
