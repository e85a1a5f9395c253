import type { ReactElement } from 'react';
import { Button, Card, Hint, Section, TextField } from '../../design';
import type { ServerHeader } from '../../mcp';

interface HeaderFieldsProps {
  headers: ServerHeader[];
  /** `path` is that of a zod issue, such as `headers.0.name`. */
  getError(path: string): string | undefined;
  onChange(headers: ServerHeader[]): void;
}

export function HeaderFields({ headers, getError, onChange }: HeaderFieldsProps): ReactElement {
  function changeHeader(changedIndex: number, changes: Partial<ServerHeader>): void {
    onChange(
      headers.map((header, index) => (index === changedIndex ? { ...header, ...changes } : header))
    );
  }
  return (
    <Section title="Headers">
      <Hint>
        For a server that needs a key. Headers stay in this phone’s keychain and go only to this
        server.
      </Hint>
      {headers.map((header, index) => (
        <Card key={index}>
          <TextField
            label="Header name"
            placeholder="Authorization"
            autoCapitalize="none"
            autoCorrect={false}
            value={header.name}
            error={getError(`headers.${index}.name`)}
            onChangeText={name => changeHeader(index, { name })}
          />
          <TextField
            secureTextEntry
            label="Header value"
            placeholder="Bearer …"
            autoCapitalize="none"
            autoCorrect={false}
            value={header.value}
            error={getError(`headers.${index}.value`)}
            onChangeText={value => changeHeader(index, { value })}
          />
          <Button
            isCompact
            variant="ghost"
            label="Remove header"
            onPress={() => onChange(headers.filter(other => other !== header))}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label="Add header"
        onPress={() =>
          onChange([...headers, { name: headers.length === 0 ? 'Authorization' : '', value: '' }])
        }
      />
    </Section>
  );
}
