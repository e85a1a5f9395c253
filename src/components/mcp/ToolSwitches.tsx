import type { ReactElement } from 'react';
import { Hint, ListGroup, ListRow, Notice, Section, Toggle } from '../../design';
import { setToolEnabled, type McpServer } from '../../mcp';
import { useActionRunner, useRuntime } from '../../state';

export function ToolSwitches({ server: { id, tools } }: { server: McpServer }): ReactElement {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  if (tools.length === 0)
    return (
      <Notice tone="textSecondary" icon="information-outline" text="This server offers no tools." />
    );
  return (
    <Section title="Tools">
      <Hint>A model on a phone works best with a few. Turn on only those you need.</Hint>
      <ListGroup>
        {tools.map(({ name, description, isEnabled }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            subtitleLineCount={3}
            accessory={
              <Toggle
                label={name}
                value={isEnabled}
                onChange={value => runAction(() => setToolEnabled(database, id, name, value))}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
