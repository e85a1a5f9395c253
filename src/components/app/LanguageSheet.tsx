import { useState, type ReactElement } from 'react';
import { countRtlLetters } from '../../common/reorderText';
import { ListGroup, ListRow, SearchField, Section, Sheet, Text } from '../../design';

export interface LanguageSection {
  title: string;
  /** `name` is in the language itself. */
  languages: { code: string; englishName: string; name?: string }[];
}

export interface LanguageSheetProps {
  title: string;
  /** Null stands for auto-detect. */
  selectedCode: string | null;
  hasAutoDetect?: boolean;
  /** `query` is trimmed, and empty until the user searches. */
  listSections(query: string): LanguageSection[];
  onSelect(code: string | null): void;
  onClose(): void;
}

export function LanguageSheet({
  title,
  selectedCode,
  hasAutoDetect,
  listSections,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();
  const sections = listSections(query).filter(section => section.languages.length > 0);

  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <SearchField label="Search languages" value={text} onChangeText={setText} />
          {hasAutoDetect && query === '' && (
            <ListGroup>
              <ListRow
                title="Detect language"
                isSelected={selectedCode === null}
                onPress={() => closeSheet(() => onSelect(null))}
              />
            </ListGroup>
          )}
          {sections.map(section => (
            <Section key={section.title} title={section.title}>
              <ListGroup role="radiogroup" aria-label={section.title}>
                {section.languages.map(({ code, englishName, name = englishName }) => (
                  <ListRow
                    key={code}
                    // The left-to-right mark keeps a right-to-left name aligned with the other rows.
                    title={countRtlLetters(name) > 0 ? `\u200E${name}` : name}
                    subtitle={name === englishName ? undefined : englishName}
                    isSelected={code === selectedCode}
                    onPress={() => closeSheet(() => onSelect(code))}
                  />
                ))}
              </ListGroup>
            </Section>
          ))}
          {sections.length === 0 && (
            <Text color="textMuted" align="center">
              No language has that name.
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}
