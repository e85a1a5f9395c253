import type { ReactElement } from 'react';
import { SPEECH_LANGUAGE_NAMES } from '../../speech';
import { LanguageSheet, type LanguageSection, type LanguageSheetProps } from '../app/LanguageSheet';

function listSections(query: string): LanguageSection[] {
  const languages = Object.entries(SPEECH_LANGUAGE_NAMES)
    .map(([code, englishName]) => ({ code, englishName }))
    .filter(({ englishName }) => englishName.toLowerCase().includes(query.toLowerCase()));
  return [{ title: query ? 'Matches' : 'All languages', languages }];
}

export function SpeechLanguageSheet(props: Omit<LanguageSheetProps, 'listSections'>): ReactElement {
  return <LanguageSheet {...props} listSections={listSections} />;
}
