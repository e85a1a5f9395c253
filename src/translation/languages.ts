import { foldText } from '../common';

export interface Language {
  /** ISO 639-1. */
  code: string;
  /** In the language itself. */
  name: string;
  englishName: string;
}

const RIGHT_TO_LEFT_CODES = ['ar', 'fa', 'he', 'ur'];

export const LANGUAGES: Language[] = [
  { code: 'sq', name: 'Shqip', englishName: 'Albanian' },
  { code: 'am', name: 'አማርኛ', englishName: 'Amharic' },
  { code: 'ar', name: 'العربية', englishName: 'Arabic' },
  { code: 'hy', name: 'Հայերեն', englishName: 'Armenian' },
  { code: 'az', name: 'Azərbaycan', englishName: 'Azerbaijani' },
  { code: 'eu', name: 'Euskara', englishName: 'Basque' },
  { code: 'be', name: 'Беларуская', englishName: 'Belarusian' },
  { code: 'bn', name: 'বাংলা', englishName: 'Bengali' },
  { code: 'bg', name: 'Български', englishName: 'Bulgarian' },
  { code: 'ca', name: 'Català', englishName: 'Catalan' },
  { code: 'zh', name: '中文', englishName: 'Chinese' },
  { code: 'hr', name: 'Hrvatski', englishName: 'Croatian' },
  { code: 'cs', name: 'Čeština', englishName: 'Czech' },
  { code: 'da', name: 'Dansk', englishName: 'Danish' },
  { code: 'nl', name: 'Nederlands', englishName: 'Dutch' },
  { code: 'en', name: 'English', englishName: 'English' },
  { code: 'et', name: 'Eesti', englishName: 'Estonian' },
  { code: 'tl', name: 'Filipino', englishName: 'Filipino' },
  { code: 'fi', name: 'Suomi', englishName: 'Finnish' },
  { code: 'fr', name: 'Français', englishName: 'French' },
  { code: 'ka', name: 'ქართული', englishName: 'Georgian' },
  { code: 'de', name: 'Deutsch', englishName: 'German' },
  { code: 'el', name: 'Ελληνικά', englishName: 'Greek' },
  { code: 'gu', name: 'ગુજરાતી', englishName: 'Gujarati' },
  { code: 'he', name: 'עברית', englishName: 'Hebrew' },
  { code: 'hi', name: 'हिन्दी', englishName: 'Hindi' },
  { code: 'hu', name: 'Magyar', englishName: 'Hungarian' },
  { code: 'is', name: 'Íslenska', englishName: 'Icelandic' },
  { code: 'id', name: 'Indonesia', englishName: 'Indonesian' },
  { code: 'it', name: 'Italiano', englishName: 'Italian' },
  { code: 'ja', name: '日本語', englishName: 'Japanese' },
  { code: 'kn', name: 'ಕನ್ನಡ', englishName: 'Kannada' },
  { code: 'ko', name: '한국어', englishName: 'Korean' },
  { code: 'ku', name: 'Kurdî (kurmancî)', englishName: 'Kurdish' },
  { code: 'lo', name: 'ລາວ', englishName: 'Lao' },
  { code: 'lv', name: 'Latviešu', englishName: 'Latvian' },
  { code: 'lt', name: 'Lietuvių', englishName: 'Lithuanian' },
  { code: 'ms', name: 'Melayu', englishName: 'Malay' },
  { code: 'ml', name: 'മലയാളം', englishName: 'Malayalam' },
  { code: 'mr', name: 'मराठी', englishName: 'Marathi' },
  { code: 'no', name: 'Norsk', englishName: 'Norwegian' },
  { code: 'or', name: 'ଓଡ଼ିଆ', englishName: 'Odia' },
  { code: 'fa', name: 'فارسی', englishName: 'Persian' },
  { code: 'pl', name: 'Polski', englishName: 'Polish' },
  { code: 'pt', name: 'Português', englishName: 'Portuguese' },
  { code: 'pa', name: 'ਪੰਜਾਬੀ', englishName: 'Punjabi' },
  { code: 'ro', name: 'Română', englishName: 'Romanian' },
  { code: 'ru', name: 'Русский', englishName: 'Russian' },
  { code: 'sr', name: 'Српски', englishName: 'Serbian' },
  { code: 'sk', name: 'Slovenčina', englishName: 'Slovak' },
  { code: 'sl', name: 'Slovenščina', englishName: 'Slovenian' },
  { code: 'es', name: 'Español', englishName: 'Spanish' },
  { code: 'sw', name: 'Kiswahili', englishName: 'Swahili' },
  { code: 'sv', name: 'Svenska', englishName: 'Swedish' },
  { code: 'ta', name: 'தமிழ்', englishName: 'Tamil' },
  { code: 'te', name: 'తెలుగు', englishName: 'Telugu' },
  { code: 'th', name: 'ไทย', englishName: 'Thai' },
  { code: 'tr', name: 'Türkçe', englishName: 'Turkish' },
  { code: 'uk', name: 'Українська', englishName: 'Ukrainian' },
  { code: 'ur', name: 'اردو', englishName: 'Urdu' },
  { code: 'vi', name: 'Tiếng Việt', englishName: 'Vietnamese' },
  { code: 'yo', name: 'Èdè Yorùbá', englishName: 'Yoruba' },
];

export function findLanguage(code: string | null | undefined): Language | undefined {
  return LANGUAGES.find(language => language.code === code);
}

export function getTextDirection({ code }: Language): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_CODES.includes(code) ? 'rtl' : 'ltr';
}

/** Matches either name, ignoring case and accents. */
export function searchLanguages(query: string): Language[] {
  const foldedQuery = foldText(query.trim());
  return LANGUAGES.filter(({ name, englishName }) =>
    [name, englishName].some(text => foldText(text).includes(foldedQuery))
  );
}
