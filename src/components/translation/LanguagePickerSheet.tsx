import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow, SearchField, Section, Sheet, Text } from '../../design';
import { findLanguage, searchLanguages, type Language } from '../../translation';

interface LanguagePickerSheetProps {
  title: string;
  /** Null stands for auto-detect. */
  selectedCode: string | null;
  recentCodes: string[];
  hasAutoDetect: boolean;
  onSelect(code: string | null): void;
  onClose(): void;
}

export function LanguagePickerSheet({
  title,
  selectedCode,
  recentCodes,
  hasAutoDetect,
  onSelect,
  onClose,
}: LanguagePickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const sections: [string, Language[]][] = [
    ['Recent', isSearching ? [] : recentCodes.flatMap(code => findLanguage(code) ?? [])],
    [isSearching ? 'Matches' : 'All languages', searchLanguages(query)],
  ];
  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <SearchField label="Search languages" value={query} onChangeText={setQuery} />
          {hasAutoDetect && !isSearching && (
            <ListGroup>
              <ListRow
                title="Detect language"
                isSelected={selectedCode === null}
                onPress={() => closeSheet(() => onSelect(null))}
              />
            </ListGroup>
          )}
          {sections
            .filter(([, languages]) => languages.length > 0)
            .map(([sectionTitle, languages]) => (
              <Section key={sectionTitle} title={sectionTitle}>
                <ListGroup>
                  {languages.map(({ code, name, englishName }) => (
                    // The left-to-right mark keeps a right-to-left name aligned with the other rows.
                    <ListRow
                      key={code}
                      title={`\u200E${name}`}
                      subtitle={name === englishName ? undefined : englishName}
                      isSelected={code === selectedCode}
                      onPress={() => closeSheet(() => onSelect(code))}
                    />
                  ))}
                </ListGroup>
              </Section>
            ))}
          {sections[1][1].length === 0 && (
            <Text color="textMuted" align="center">
              No language matches that.
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}
