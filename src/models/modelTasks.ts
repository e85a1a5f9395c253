import type { ModelKind } from './modelQueries';

interface TaskDefinition {
  label: string;
  /** The kinds of model that can do the task, most suitable first. */
  kinds: ModelKind[];
}

const TASK_DEFINITIONS = {
  chat: { label: 'Chat', kinds: ['llm', 'vision'] },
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
