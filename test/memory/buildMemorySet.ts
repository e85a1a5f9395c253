// A model-labelled conversation: each fact is one exchange among small talk that shares its words.

import facts from './facts.json';

const SMALL_TALK_PER_FACT = 8;
const TOPICS = [
  'the rent',
  'my job',
  'coffee',
  'the flight',
  'swimming',
  'the doctor',
  'my mother',
  'a puppy',
  'the garden',
  'the wedding',
  'my camera',
  'running',
  'the fridge',
  'a podcast',
  'the car',
  'my sister',
  'painting',
  'the team',
  'a novel',
];
const SMALL_TALK = [
  [
    'What do people usually get wrong about TOPIC?',
    'Most people overthink TOPIC. Start small and see how it goes.',
  ],
  ['I was thinking about TOPIC again today.', 'What is on your mind about it?'],
  ['How much time should I spend on TOPIC?', 'An hour a week is plenty for now.'],
  [
    'Had a long day, and TOPIC did not help.',
    'That sounds tiring. Take the evening off if you can.',
  ],
  ['Can you write a short joke about TOPIC?', 'I tried one about TOPIC, but it needs more work.'],
  [
    'A friend asked me about TOPIC and I had no answer.',
    'It is fine to say that you do not know yet.',
  ],
  ['When is a good time to talk about TOPIC?', 'Pick a quiet moment, when nobody is in a hurry.'],
  ['Where can I read more on TOPIC?', 'Your library is a good place to start.'],
  ['I feel better about TOPIC this week.', 'Glad to hear it. What changed?'],
  ['Who should I ask about TOPIC?', 'Someone who has been through it recently.'],
  ['Make me a checklist for TOPIC.', 'Decide what you want, set a date, and list what it costs.'],
  ['Is it normal to worry about TOPIC?', 'Very normal. Writing the worry down often helps.'],
  ['Next year I want to take TOPIC more seriously.', 'Then choose one thing to change first.'],
  ['Never mind TOPIC, let us change the subject.', 'Of course. What would you like to talk about?'],
];

/** A user message, its reply, a later question, and which of the two answers it. */
type Fact = [string, string, string, number];

export interface MemorySet {
  /** They alternate between the user and the assistant. */
  texts: string[];
  questions: { text: string; answerIndex: number }[];
}

export function buildMemorySet(): MemorySet {
  const set: MemorySet = { texts: [], questions: [] };
  let smallTalkIndex = 0;
  for (const [userText, replyText, text, answerOffset] of facts as Fact[]) {
    set.questions.push({ text, answerIndex: set.texts.length + answerOffset });
    set.texts.push(userText, replyText);
    for (let count = 0; count < SMALL_TALK_PER_FACT; count++, smallTalkIndex++) {
      const topic = TOPICS[smallTalkIndex % TOPICS.length];
      set.texts.push(
        ...SMALL_TALK[smallTalkIndex % SMALL_TALK.length].map(template =>
          template.replace('TOPIC', topic)
        )
      );
    }
  }
  return set;
}
