import { DENIAL_TEXT } from '../../../src/agent';
import type { Prompt } from '../../../src/inference';
import type { FakeReply } from '../fakeLlm';

const PACKING_LIST = '# Weekend\n- Passport\n- Charger\n- Rain jacket';

function createCallReply(text: string, name: string, toolArguments: object): FakeReply {
  return { text, reasoning: '', toolCall: { name, argumentsJson: JSON.stringify(toolArguments) } };
}

function chooseCall(question: string, toolNames: string[]): FakeReply {
  const url = /https?:\/\/\S+/.exec(question)?.[0];
  const numbers = question.match(/\d+(\.\d+)?/g) ?? [];
  const echoName = toolNames.find(name => name.endsWith('_echo'));
  if (url) return createCallReply('I need to read that page.', 'web_fetch', { url });
  if (echoName && /echo/i.test(question))
    return createCallReply('', echoName, { message: question });
  if (/time|date/i.test(question))
    return createCallReply(
      '',
      'date_time',
      /tokyo/i.test(question) ? { time_zone: 'Asia/Tokyo' } : {}
    );
  if (/save|write/i.test(question))
    return createCallReply('Here is a short list.', 'write_file', {
      name: 'Packing list.md',
      text: PACKING_LIST,
    });
  if (numbers.length > 1)
    return createCallReply('', 'calculator', { expression: numbers.join(' / ') });
  return createCallReply('', 'list_files', {});
}

/** Proposes one call that suits the question, and then reports its result. */
export function getAgentReply({ messages, tools }: Prompt): FakeReply | null {
  if (!tools) return null;
  const { role, content } = messages[messages.length - 1];
  if (role !== 'tool')
    return chooseCall(
      content,
      tools.map(tool => tool.name)
    );
  const text =
    content === DENIAL_TEXT
      ? 'You denied that step, so I didn’t run it.'
      : `The tool answered: ${content.slice(0, 300)}`;
  return { text, reasoning: '' };
}
