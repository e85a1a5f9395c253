import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BUILT_IN_SERVER, MAX_STEP_COUNT, type AgentTool } from '../../agent';
import { formatCount } from '../../common';
import { mcpServers } from '../../database/schema/agent';
import { Chip, Hint, ListGroup, ListRow, Section, Sheet } from '../../design';
import { useIsOnline, useIsPremium, useLiveQuery, useRuntime } from '../../state';
import { McpServersRow } from '../mcp/McpServersRow';
import { BUILT_IN_TOOL_LABELS } from './describeToolCall';

export function ToolsChip(): ReactElement {
  const { toolbox } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: tools } = useLiveQuery(
    ['agentTools', useIsOnline(), useIsPremium()],
    [mcpServers],
    toolbox.listTools
  );
  return (
    <>
      <Chip
        icon="tools"
        label={tools ? formatCount(tools.length, 'tool') : 'Tools'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && tools && <ToolsSheet tools={tools} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ToolsSheet({ tools, onClose }: { tools: AgentTool[]; onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const fileCount = useStore(useRuntime().workspace.store, state => state.files.length);
  const serverTools = tools.filter(tool => tool.target.server !== BUILT_IN_SERVER);
  return (
    <Sheet title="Tools" onClose={onClose}>
      {closeSheet => (
        <>
          <Hint>
            The agent asks before every step, and takes at most {MAX_STEP_COUNT} for one message.
          </Hint>
          <ListGroup>
            <ListRow
              icon="folder-outline"
              title="Workspace"
              subtitle={
                fileCount > 0 ? formatCount(fileCount, 'file') : 'Files that the agent can use'
              }
              onPress={() => closeSheet(() => navigation.navigate('Workspace'))}
            />
            <McpServersRow wrapNavigation={closeSheet} />
          </ListGroup>
          <Section title="Built in">
            <ListGroup>
              {Object.entries(BUILT_IN_TOOL_LABELS).map(([name, { title, summary, icon }]) => {
                const isOffered = tools.some(tool => tool.name === name);
                return (
                  <ListRow
                    key={name}
                    icon={icon}
                    tone="textSecondary"
                    title={title}
                    subtitle={isOffered ? summary : 'Needs internet'}
                    subtitleColor={isOffered ? 'textMuted' : 'warning'}
                  />
                );
              })}
            </ListGroup>
          </Section>
          {serverTools.length > 0 && (
            <Section title="From your servers">
              <ListGroup>
                {serverTools.map(({ name, target }) => (
                  <ListRow
                    key={name}
                    icon="server-network-outline"
                    tone="premium"
                    title={target.tool}
                    subtitle={target.serverName ?? undefined}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
        </>
      )}
    </Sheet>
  );
}
