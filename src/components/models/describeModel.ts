import { formatBytes } from '../../common';
import type { IconName } from '../../design';
import {
  MODEL_KIND_LABELS,
  MODEL_TASKS,
  type Model,
  type ModelKind,
  type ModelTask,
} from '../../models';

export const MODEL_KIND_ICONS: Record<ModelKind, IconName> = {
  llm: 'chat-outline',
  vision: 'eye-outline',
  diffusion: 'image-outline',
  video: 'movie-open-outline',
  music: 'music-note-outline',
  upscaler: 'magnify-plus-outline',
  speech_to_text: 'microphone-message',
  tts: 'volume-high',
  embedding: 'brain',
  translation: 'translate',
  ocr: 'text-recognition',
  image_embedding: 'image-search-outline',
};

export function getTaskIcon(task: ModelTask): IconName {
  return task === 'code' ? 'code-tags' : MODEL_KIND_ICONS[MODEL_TASKS[task].kinds[0]];
}

export function describeModel({
  kind,
  quant,
  sizeBytes,
}: Pick<Model, 'kind' | 'quant' | 'sizeBytes'>): string {
  return [MODEL_KIND_LABELS[kind], quant, formatBytes(sizeBytes)].filter(Boolean).join(' · ');
}
