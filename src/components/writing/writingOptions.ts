import type { WritingAction, WritingTone } from '../../writing';
import type { TextExample } from '../textTasks/ExampleList';

export const ACTION_OPTIONS: { value: WritingAction; label: string }[] = [
  { value: 'summarize', label: 'Summarize' },
  { value: 'grammar', label: 'Fix grammar' },
  { value: 'rewrite', label: 'Rewrite' },
  { value: 'expand', label: 'Expand' },
  { value: 'code', label: 'Code' },
];

export const TONE_OPTIONS: { value: WritingTone; label: string }[] = [
  { value: 'clear', label: 'Clear' },
  { value: 'friendly', label: 'Friendly' },
  { value: 'formal', label: 'Formal' },
  { value: 'confident', label: 'Confident' },
  { value: 'concise', label: 'Concise' },
];

export const WRITING_EXAMPLES: (TextExample & { action: WritingAction })[] = [
  {
    action: 'grammar',
    title: 'Fix a quick note',
    text: 'Their going to send the keys tomorow, so me and Sam can move in on friday.',
  },
  {
    action: 'rewrite',
    title: 'Soften a reminder',
    text: 'You still have not sent the invoice. Send it today.',
  },
  {
    action: 'expand',
    title: 'Turn notes into an email',
    text: 'boiler broken since Monday, no hot water, home all Thursday',
  },
];
