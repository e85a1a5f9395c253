import { startSpeechRuntime } from '../../../test/support/speech';
import { waitUntil } from '../../../test/support/waitUntil';
import { listSentences } from './listSentences';

describe('listSentences', () => {
  it.each([
    [
      '# Plan\n\n- **Boil** it.\n- See [this](https://a.example).',
      ['Plan', 'Boil it.', 'See this.'],
    ],
    ['Run it:\n\n```js\nrun();\n```\n\nDone.', ['Run it:', 'Done.']],
    ['Dr. Lee paid 3.50 today. Really?', ['Dr. Lee paid 3.50 today.', 'Really?']],
    ['你好。今天很好！', ['你好。', '今天很好！']],
    ['Open https://www.example.com/a?b=1 now', ['Open example.com now']],
  ])('splits %j', (markdown, expected) => {
    expect(listSentences(markdown, true)).toEqual(expected);
  });

  it('holds back a sentence that can still grow', () => {
    expect(listSentences('**It is free. It costs 3.', false)).toEqual(['It is free.']);
  });

  it('splits text without punctuation into utterances that Android accepts', () => {
    expect(listSentences('word '.repeat(1000), true)).toHaveLength(5);
  });
});

describe('readAloud', () => {
  it('uses the chosen voice for text in its language', async () => {
    const { runtime, utterances } = await startSpeechRuntime();
    await runtime.settings.updateSettings({ speechVoiceId: 'daniel' });
    await runtime.speech.speaker.readAloud({
      key: 'a',
      markdown: 'The weather will be sunny tomorrow.',
    });
    expect(utterances).toMatchObject([{ voiceId: 'daniel' }]);
  });

  it('uses a voice of the language that the text is in', async () => {
    const { runtime, utterances } = await startSpeechRuntime();
    await runtime.settings.updateSettings({ speechVoiceId: 'daniel' });
    await runtime.speech.speaker.readAloud({
      key: 'a',
      markdown: 'Morgen wird das Wetter sonnig und warm.',
    });
    expect(utterances).toMatchObject([{ voiceId: 'anna' }]);
  });

  it('refuses a language that has no offline voice', async () => {
    const { runtime } = await startSpeechRuntime();
    await expect(
      runtime.speech.speaker.readAloud({ key: 'a', markdown: 'Hej', language: 'sv' })
    ).rejects.toMatchObject({ code: 'voice_missing' });
  });

  it('stops when the microphone starts', async () => {
    const { runtime, utterances } = await startSpeechRuntime({ tts: { stallAfterWordCount: 1 } });
    const reading = runtime.speech.speaker.readAloud({
      key: 'a',
      markdown: 'One two. Three four.',
    });
    await waitUntil(() => utterances.length > 0);
    await runtime.speech.transcripts.startRecording(null);
    await reading;
    expect(utterances).toHaveLength(1);
  });
});
