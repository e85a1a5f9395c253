import type { PartialReply, Prompt } from '../../../src/inference';
import { CODE_REPLY } from './chatReplies';

const TRANSLATIONS: Record<string, string | undefined> = {
  English: 'What time does the last train to Valencia leave?',
  Arabic: 'متى يغادر آخر قطار إلى فالنسيا؟',
};

const REPLY_BY_INSTRUCTION: Record<string, string> = {
  'Summarize the text': '- The keys arrive **tomorrow**.\n- Moving day is **Friday**.',
  'Expand the text':
    'Hello,\n\nOur boiler has been broken since Monday, and we have had no hot water since. I am home all day on Thursday, so could someone come then?\n\nThank you.',
  'Rewrite the text': 'Just a friendly reminder about the invoice. Could you send it over today?',
  'Correct the spelling':
    'They’re going to send the keys tomorrow, so Sam and I can move in on Friday.',
  'Write the code': CODE_REPLY,
  'You check text messages': '{"quote": "", "isScam": false}',
};

export function getTextTaskReply({ messages: [{ role, content }] }: Prompt): PartialReply | null {
  const targetName = /^Translate the following .*? into (\w+)/.exec(content)?.[1];
  if (targetName)
    return {
      reasoning: '',
      text: TRANSLATIONS[targetName] ?? `A sample translation into ${targetName}.`,
    };
  const entry = Object.entries(REPLY_BY_INSTRUCTION).find(
    ([instruction]) => role === 'system' && content.startsWith(instruction)
  );
  return entry ? { reasoning: '', text: entry[1] } : null;
}
