import type { ModelKind } from './modelQueries';

interface TaskDefinition {
  label: string;
  /** The kinds of model that can do the task, most suitable first. */
  kinds: ModelKind[];
}

const TASK_DEFINITIONS = {
  chat: { label: 'Chat', kinds: ['llm', 'vision'] },
  vision: { label: 'Photos in chat', kinds: ['vision'] },
  memory: { label: 'Memory', kinds: ['embedding'] },
  translation: { label: 'Translation', kinds: ['translation', 'llm', 'vision'] },
  code: { label: 'Code', kinds: ['llm', 'vision'] },
  transcription: { label: 'Speech to text', kinds: ['speech_to_text'] },
  ocr: { label: 'Text in images', kinds: ['ocr', 'vision'] },
  image: { label: 'Images', kinds: ['diffusion'] },
  upscale: { label: 'Upscaling', kinds: ['upscaler'] },
  video: { label: 'Camera motion', kinds: ['video'] },
  music: { label: 'Music', kinds: ['music'] },
  photo_search: { label: 'Photo search', kinds: ['image_embedding'] },
} satisfies Record<string, TaskDefinition>;

export type ModelTask = keyof typeof TASK_DEFINITIONS;

export const MODEL_TASKS: Record<ModelTask, TaskDefinition> = TASK_DEFINITIONS;

export const MODEL_KIND_LABELS: Record<ModelKind, string> = {
  llm: 'Chat',
  vision: 'Chat with photos',
  diffusion: 'Images',
  video: 'Camera motion',
  music: 'Music',
  upscaler: 'Upscaling',
  speech_to_text: 'Speech to text',
  tts: 'Voice',
  embedding: 'Memory',
  translation: 'Translation',
  ocr: 'Text in images',
  image_embedding: 'Photo search',
};

export const MODEL_TASK_NAMES = Object.keys(TASK_DEFINITIONS) as ModelTask[];
