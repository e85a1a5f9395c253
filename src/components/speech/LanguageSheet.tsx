import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, SearchField, Sheet, Text } from '../../design';
import { SPEECH_LANGUAGE_NAMES } from '../../speech';

interface LanguageSheetProps {
  title: string;
  language: string | null;
  /** Offers detection, whose value is null. */
  canDetect?: boolean;
  onSelect(language: string | null): void;
  onClose(): void;
}

export function LanguageSheet({
  title,
  language,
  canDetect,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const options = [
    ...(canDetect ? [{ code: null, name: 'Detect automatically' }] : []),
    ...Object.entries(SPEECH_LANGUAGE_NAMES).map(([code, name]) => ({ code, name })),
  ].filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()));

  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <SearchField label="Search languages" value={query} onChangeText={setQuery} />
          {options.length === 0 ? (
            <Text color="textMuted" align="center">
              No language has that name.
            </Text>
          ) : (
            <ListGroup role="radiogroup" aria-label={title}>
              {options.map(({ code, name }) => (
                <ListRow
                  key={name}
                  title={name}
                  isSelected={code === language}
                  onPress={() => closeSheet(() => onSelect(code))}
                />
              ))}
            </ListGroup>
          )}
        </>
      )}
    </Sheet>
  );
}
