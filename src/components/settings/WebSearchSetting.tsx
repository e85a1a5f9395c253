import type { ReactElement } from 'react';
import { ListGroup, ListRow, Toggle } from '../../design';
import { useActionRunner, useRuntime, useSettings } from '../../state';

export function WebSearchSetting(): ReactElement | null {
  const { services, settings } = useRuntime();
  const { isWebSearchEnabled } = useSettings();
  const runAction = useActionRunner();
  if (!services.webSearch) return null;
  return (
    <ListGroup>
      <ListRow
        icon="web"
        title="Web search"
        subtitle="Adds a Search button. Messages sent with it go to the search service."

        accessory={
          <Toggle
            label="Web search"
            value={isWebSearchEnabled}
            onChange={value =>
              runAction(() => settings.updateSettings({ isWebSearchEnabled: value }))
            }
          />
        }
      />
    </ListGroup>
  );
}
