import type { Voice } from '../../inference';

/** The codes that system voices use where Whisper and the language detector use another. */
const CODE_ALIASES: Record<string, string | undefined> = {
  nb: 'no',
  fil: 'tl',
  cmn: 'zh',
  iw: 'he',
  in: 'id',
  jv: 'jw',
};

export function getLanguageCode(languageTag: string): string {
  const code = languageTag.toLowerCase().split(/[-_]/)[0];
  return CODE_ALIASES[code] ?? code;
}

export function getDeviceLanguageTag(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

/** Prefers the user's voice, then the region of `languageTag` or of the device, then quality. */
export function selectVoice(
  voices: Voice[],
  languageTag: string,
  preferredId: string | null
): Voice | undefined {
  const regionalTags = [languageTag, getDeviceLanguageTag()];
  function scoreVoice(voice: Voice): number {
    return (
      4 * Number(voice.id === preferredId) +
      2 * Number(regionalTags.includes(voice.languageTag)) +
      Number(voice.isEnhanced)
    );
  }
  return voices
    .filter(voice => getLanguageCode(voice.languageTag) === getLanguageCode(languageTag))
    .sort((left, right) => scoreVoice(right) - scoreVoice(left))[0];
}
