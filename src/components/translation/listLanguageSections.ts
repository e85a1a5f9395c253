import { findLanguage, searchLanguages } from '../../translation';
import type { LanguageSection } from '../app/LanguageSheet';

export function listLanguageSections(query: string, recentCodes: string[]): LanguageSection[] {
  if (query) return [{ title: 'Matches', languages: searchLanguages(query) }];
  return [
    { title: 'Recent', languages: recentCodes.flatMap(code => findLanguage(code) ?? []) },
    { title: 'All languages', languages: searchLanguages('') },
  ];
}
