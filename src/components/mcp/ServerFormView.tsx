import { dequal } from 'dequal';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { createId } from '../../common';
import {
  Button,
  Notice,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
  StackHeader,
  TextField,
} from '../../design';
import { MCP_ERROR_TEXTS, serverFormSchema, type ServerForm } from '../../mcp';
import { parseHttpUrl } from '../../network';
import { useActionRunner, useDiscardGuard, useRuntime } from '../../state';
import { HeaderFields } from './HeaderFields';

const TRANSPORT_OPTIONS = [
  { value: 'http', label: 'Streamable HTTP' },
  { value: 'sse', label: 'SSE' },
] as const;

interface ServerFormViewProps {
  /** Undefined for a new server. */
  serverId: string | undefined;
  initialForm: ServerForm;
  onSaved(serverId: string): void;
}

export function ServerFormView({
  serverId,
  initialForm,
  onSaved,
}: ServerFormViewProps): ReactElement {
  const { mcp } = useRuntime();

  const runAction = useActionRunner(MCP_ERROR_TEXTS);
  // Fixed ahead, so that a double tap on Save stores one server.
  const [id] = useState(() => serverId ?? createId());
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const issues = serverFormSchema.safeParse(form).error?.issues ?? [];

  useDiscardGuard(!isSaved && !dequal(form, initialForm), 'This server isn’t saved yet.');
  useEffect(() => {
    if (isSaved) onSaved(id);
  }, [isSaved, id, onSaved]);

  function getError(path: string): string | undefined {
    return hasSubmitted ? issues.find(issue => issue.path.join('.') === path)?.message : undefined;
  }

  function changeUrl(url: string): void {
    setForm({ ...form, url, transport: /\/sse\/?$/.test(url) ? 'sse' : form.transport });
  }

  async function saveServer(): Promise<void> {
    setHasSubmitted(true);
    // Save can be far below the first two fields, whose errors would go unseen.
    if (issues.some(issue => issue.path[0] !== 'headers')) scrollRef.current?.scrollTo({ y: 0 });
    if (issues.length > 0) return;
    await mcp.saveServer(form, id);
    setIsSaved(true);
  }

  return (
    <Screen
      header={<StackHeader title={serverId ? 'Edit server' : 'Add server'} />}
      footer={<Button label="Save" onPress={() => runAction(saveServer)} />}
    >
      <ScrollContent ref={scrollRef}>
        <TextField
          label="Name"
          placeholder="Home server"
          value={form.name}
          error={getError('name')}
          onChangeText={name => setForm({ ...form, name })}
        />
        <TextField
          label="URL"
          placeholder="https://example.com/mcp"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={form.url}
          error={getError('url')}
          onChangeText={changeUrl}
        />
        {parseHttpUrl(form.url)?.protocol === 'http:' && (
          <Notice
            tone="warning"
            icon="lock-open-outline"
            text="This connection isn’t encrypted. Use it only on a network you trust."
          />
        )}
        <Section title="Transport">
          <SegmentedControl
            label="Transport"
            options={TRANSPORT_OPTIONS}
            value={form.transport}
            onChange={transport => setForm({ ...form, transport })}
          />
        </Section>
        <HeaderFields
          headers={form.headers}
          getError={getError}
          onChange={headers => setForm({ ...form, headers })}
        />
      </ScrollContent>
    </Screen>
  );
}
