import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useActionRunner, useRuntime, useSettings } from '../../state';
import { detectLanguage, findLanguage, type Language } from '../../translation';

const RECENT_LANGUAGE_COUNT = 4;

export type LanguageSide = 'source' | 'target';

export interface LanguagePair {
  /** Null while the source is set to auto-detect. */
  sourceCode: string | null;
  /** The chosen or detected language. Undefined when detection is not confident. */
  source: Language | undefined;
  target: Language | undefined;
  recentCodes: string[];
  selectLanguage(side: LanguageSide, code: string | null): void;
  swapLanguages(): void;
}

export function useLanguagePair(text: string): LanguagePair {
  const { updateSettings } = useRuntime().settings;
  const { sourceLanguage, targetLanguage, recentLanguages } = useSettings();
  const runAction = useActionRunner();
  const isDetecting = sourceLanguage === null && text.trim() !== '';
  const { data: detectedCode } = useQuery({
    queryKey: ['detectedLanguage', text],
    queryFn: () => detectLanguage(text),
    enabled: isDetecting,
    placeholderData: keepPreviousData,
  });
  const source = findLanguage(isDetecting ? detectedCode : sourceLanguage);

  return {
    sourceCode: sourceLanguage,
    source,
    target: findLanguage(targetLanguage),
    recentCodes: recentLanguages,
    selectLanguage(side, code) {
      const recent = [...new Set(code ? [code, ...recentLanguages] : recentLanguages)].slice(
        0,
        RECENT_LANGUAGE_COUNT
      );
      const choice =
        side === 'source' ? { sourceLanguage: code } : { targetLanguage: code ?? targetLanguage };
      runAction(() => updateSettings({ ...choice, recentLanguages: recent }));
    },
    swapLanguages() {
      if (source)
        runAction(() =>
          updateSettings({ sourceLanguage: targetLanguage, targetLanguage: source.code })
        );
    },
  };
}
