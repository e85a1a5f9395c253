import type { Attachment } from '../../chat';
import type { IconName, Tone } from '../../design';

interface Example {
  title: string;
  text: string;
  icon: IconName;
  tone: Tone;
}

const CHAT_EXAMPLES: Example[] = [
  {
    title: 'Plan',
    text: 'Plan three easy dinners for this week',
    icon: 'calendar-check-outline',
    tone: 'success',
  },
  {
    title: 'Explain',
    text: 'Explain how compound interest works',
    icon: 'lightbulb-outline',
    tone: 'warning',
  },
  {
    title: 'Code',
    text: 'Rename my photos with Python',
    icon: 'code-tags',
    tone: 'premium',
  },
];

const AGENT_EXAMPLES: Example[] = [
  {
    title: 'Calculate',
    text: 'Split 1284 euros between 6 people',
    icon: 'calculator-variant-outline',
    tone: 'success',
  },
  {
    title: 'Check the time',
    text: 'What time is it in Tokyo?',
    icon: 'clock-outline',
    tone: 'warning',
  },
  {
    title: 'Save a file',
    text: 'Save a packing list for the weekend',
    icon: 'file-edit-outline',
    tone: 'premium',
  },
];

const DOCUMENT_EXAMPLES: Example[] = [
  { title: 'Summarize', text: 'Summarize this document', icon: 'text-short', tone: 'success' },
  {
    title: 'Find',
    text: 'Which dates and amounts does it mention?',
    icon: 'text-search',
    tone: 'warning',
  },
];

const PHOTO_EXAMPLES: Example[] = [
  {
    title: 'Describe',
    text: 'What is in this photo?',
    icon: 'image-search-outline',
    tone: 'success',
  },
  { title: 'Read', text: 'Read the text in this photo', icon: 'text-recognition', tone: 'warning' },
];

const EXAMPLES_BY_KIND = { image: PHOTO_EXAMPLES, pdf: DOCUMENT_EXAMPLES, text: DOCUMENT_EXAMPLES };

export function listExamples(
  isAgent: boolean,
  attachmentKind: Attachment['kind'] | undefined
): Example[] {
  if (attachmentKind) return EXAMPLES_BY_KIND[attachmentKind];
  return isAgent ? AGENT_EXAMPLES : CHAT_EXAMPLES;
}
