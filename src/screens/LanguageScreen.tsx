import { useState, type ReactElement } from 'react';
import { LanguageSheet } from '../components/app/LanguageSheet';
import { ModelRequiredCard } from '../components/models/ModelRequiredCard';
import { PhotoTextInput } from '../components/ocr/PhotoTextInput';
import { SpeakButton } from '../components/speech/SpeakButton';
import { SpeechInput } from '../components/speech/SpeechInput';
import { ExampleList } from '../components/textTasks/ExampleList';
import { TaskButton } from '../components/textTasks/TaskButton';
import { TaskScrollContent } from '../components/textTasks/TaskScrollContent';
import { TextInputCard } from '../components/textTasks/TextInputCard';
import { LanguageBar } from '../components/translation/LanguageBar';
import { listLanguageSections } from '../components/translation/listLanguageSections';
import { TranslationResult } from '../components/translation/TranslationResult';
import { useLanguagePair } from '../components/translation/useLanguagePair';
import { Screen, SegmentedControl, StackHeader } from '../design';
import { SPEECH_LANGUAGE_NAMES } from '../speech';
import { useDraft, useRuntime, useTaskModel, useTextTask } from '../state';
import {
  findLanguage,
  translateText,
  type Language,
  type TranslationRequest,
} from '../translation';

const INPUT_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'photo', label: 'Photo' },
  { value: 'audio', label: 'Audio' },
] as const;

const PICKER_TITLES = {
  source: 'Translate from',
  target: 'Translate to',
  undetected: 'Which language is this?',
};

const EXAMPLES = [
  { title: 'At the station', text: '¿A qué hora sale el último tren a Valencia?' },
  { title: 'On a menu', text: 'Le plat du jour est servi avec des légumes de saison.' },
];

export function LanguageScreen(): ReactElement {
  const runtime = useRuntime();
  const model = useTaskModel('translation');
  const task = useTextTask();
  const [text, setText] = useDraft('translation');
  const pair = useLanguagePair(text);
  const [input, setInput] = useState<(typeof INPUT_OPTIONS)[number]['value']>('text');
  const [picker, setPicker] = useState<keyof typeof PICKER_TITLES | null>(null);
  const [request, setRequest] = useState<TranslationRequest | null>(null);

  function startRequest(newRequest: TranslationRequest): void {
    setRequest(newRequest);
    task.startTask(options => translateText(runtime, newRequest, options));
  }

  function startTranslation(source: Language | undefined): void {
    if (source && pair.target) startRequest({ text, source, target: pair.target });
    else setPicker(source ? 'target' : 'undetected');
  }

  function replaceText(newText: string): void {
    setText(newText);
    setInput('text');
    task.resetTask();
  }

  function selectLanguage(code: string | null): void {
    pair.selectLanguage(picker === 'target' ? 'target' : 'source', code);
    if (picker === 'undetected') startTranslation(findLanguage(code));
    else task.resetTask();
  }

  function swapLanguages(): void {
    pair.swapLanguages();
    replaceText(task.status === 'done' ? task.text : text);
  }

  // The speech model detects a language that it has no code for.
  const spokenCode =
    pair.sourceCode && pair.sourceCode in SPEECH_LANGUAGE_NAMES ? pair.sourceCode : null;
  const footer = input === 'text' && (
    <TaskButton
      task={task}
      label="Translate"
      disabled={!model || text.trim() === ''}
      onStart={() => startTranslation(pair.source)}
    />
  );
  return (
    <Screen header={<StackHeader title="Language" />} footer={footer}>
      <TaskScrollContent status={task.status}>
        {model === null && (
          <ModelRequiredCard task="translation" title="Translation needs a model" />
        )}
        <SegmentedControl label="Input" options={INPUT_OPTIONS} value={input} onChange={setInput} />
        <LanguageBar pair={pair} onOpenPicker={setPicker} onSwap={swapLanguages} />
        {input === 'photo' && (
          <PhotoTextInput
            title="Translate a photo"
            message="A sign, a menu or a screenshot. You can correct the text before translating."
            hasCamera
            onText={replaceText}
          />
        )}
        {input === 'audio' && (
          <SpeechInput language={spokenCode} onRecognized={result => replaceText(result.text)} />
        )}
        {input === 'text' && (
          <TextInputCard
            isLarge
            label="Text to translate"
            placeholder="Type or paste text"
            value={text}
            onChangeText={replaceText}
          >
            {text.trim() !== '' && (
              <SpeakButton
                label="Read the original aloud"
                text={text}
                language={pair.source?.code}
                iconSize={20}
              />
            )}
          </TextInputCard>
        )}
        {input === 'text' && request && (
          <TranslationResult
            task={task}
            language={request.target}
            onRetry={() => startRequest(request)}
          />
        )}
        {input === 'text' && text === '' && (
          <ExampleList examples={EXAMPLES} onSelect={example => replaceText(example.text)} />
        )}
      </TaskScrollContent>
      {picker && (
        <LanguageSheet
          title={PICKER_TITLES[picker]}
          selectedCode={picker === 'target' ? (pair.target?.code ?? null) : pair.sourceCode}
          listSections={query => listLanguageSections(query, pair.recentCodes)}
          hasAutoDetect={picker === 'source'}
          onSelect={selectLanguage}
          onClose={() => setPicker(null)}
        />
      )}
    </Screen>
  );
}
