import type { SamplingSettings } from '../../inference';
import type { ModelKind } from '../modelQueries';
import type { ModelTask } from '../modelTasks';

export interface CatalogEntry {
  name: string;
  summary: string;
  /** Replaces the kind that the format detects, which cannot tell a translator from a chat model. */
  kind: ModelKind;
  /** The model becomes this task's default, unless the task has one. */
  task: ModelTask;
  repoId: string;
  revision?: string;
  /** Paths in the repository. */
  fileNames: string[];
  /** Approximate. A download takes exact sizes and checksums from the hub. */
  sizeBytes: number;
  quant?: string;
  license: string;
  /** The advertised memory of the smallest phone that runs the model comfortably. */
  phoneMemoryBytes: number;
  sampling?: Partial<SamplingSettings>;
  /** Offered only once the hub has listed all of `fileNames`. */
  requiresListing?: boolean;
}

const QWEN_CHAT = {
  kind: 'llm',
  task: 'chat',
  license: 'Apache-2.0',
  sampling: { topP: 0.8, topK: 20 },
} as const;

const OCR_SCRIPTS = ['korean', 'arabic', 'cyrillic', 'devanagari', 'th', 'el', 'ta', 'te'];

/** Only repositories that the publisher maintains on the hub. Chat models are in order of size. */
export const CATALOG: CatalogEntry[] = [
  {
    ...QWEN_CHAT,
    name: 'Qwen3 0.6B',
    summary: 'Fast and simple',
    repoId: 'Qwen/Qwen3-0.6B-GGUF',
    fileNames: ['Qwen3-0.6B-Q8_0.gguf'],
    sizeBytes: 639e6,
    quant: 'Q8_0',
    phoneMemoryBytes: 4e9,
  },
  {
    ...QWEN_CHAT,
    name: 'Qwen3 1.7B',
    summary: 'Everyday questions',
    repoId: 'Qwen/Qwen3-1.7B-GGUF',
    fileNames: ['Qwen3-1.7B-Q8_0.gguf'],
    sizeBytes: 1.83e9,
    quant: 'Q8_0',
    phoneMemoryBytes: 6e9,
  },
  {
    ...QWEN_CHAT,
    name: 'Qwen3 4B',
    summary: 'Thorough answers',
    repoId: 'Qwen/Qwen3-4B-GGUF',
    fileNames: ['Qwen3-4B-Q4_K_M.gguf'],
    sizeBytes: 2.5e9,
    quant: 'Q4_K_M',
    phoneMemoryBytes: 8e9,
  },
  {
    ...QWEN_CHAT,
    name: 'Qwen3 8B',
    summary: 'Smartest, but slower',
    repoId: 'Qwen/Qwen3-8B-GGUF',
    fileNames: ['Qwen3-8B-Q4_K_M.gguf'],
    sizeBytes: 5.03e9,
    quant: 'Q4_K_M',
    phoneMemoryBytes: 12e9,
  },
  {
    name: 'Qwen3 VL 2B',
    summary: 'Understands photos',
    kind: 'vision',
    task: 'vision',
    repoId: 'Qwen/Qwen3-VL-2B-Instruct-GGUF',
    fileNames: ['Qwen3VL-2B-Instruct-Q4_K_M.gguf', 'mmproj-Qwen3VL-2B-Instruct-Q8_0.gguf'],
    sizeBytes: 1.555e9,
    quant: 'Q4_K_M',
    license: 'Apache-2.0',
    phoneMemoryBytes: 6e9,
  },
  {
    name: 'Qwen3 Embedding 0.6B',
    summary: 'Recalls earlier chats',
    kind: 'embedding',
    task: 'memory',
    repoId: 'Qwen/Qwen3-Embedding-0.6B-GGUF',
    fileNames: ['Qwen3-Embedding-0.6B-Q8_0.gguf'],
    sizeBytes: 639e6,
    quant: 'Q8_0',
    license: 'Apache-2.0',
    phoneMemoryBytes: 4e9,
  },
  {
    name: 'Hy-MT3 1.8B',
    summary: '102 languages',
    kind: 'translation',
    task: 'translation',
    repoId: 'Tencent-Hunyuan/Hy-MT3-1.8B-GGUF',
    fileNames: ['Hy-MT3-1.8B-Q4_K_M.gguf'],
    sizeBytes: 1.35e9,
    quant: 'Q4_K_M',
    license: 'Apache-2.0',
    phoneMemoryBytes: 4e9,
    sampling: { temperature: 0.7, topP: 0.6, topK: 20, repeatPenalty: 1.05 },
  },
  {
    name: 'Qwen2.5 Coder 1.5B',
    summary: 'Writes and edits code',
    kind: 'llm',
    task: 'code',
    repoId: 'Qwen/Qwen2.5-Coder-1.5B-Instruct-GGUF',
    fileNames: ['qwen2.5-coder-1.5b-instruct-q4_k_m.gguf'],
    sizeBytes: 1.12e9,
    quant: 'Q4_K_M',
    license: 'Apache-2.0',
    phoneMemoryBytes: 4e9,
  },
  {
    name: 'PP-OCR',
    summary: 'Reads text in photos',
    kind: 'ocr',
    task: 'ocr',
    repoId: 'RapidAI/RapidOCR',
    revision: 'v3.10.0',
    fileNames: [
      'onnx/PP-OCRv6/det/PP-OCRv6_det_small.onnx',
      'onnx/PP-OCRv6/rec/PP-OCRv6_rec_small.onnx',
      'paddle/PP-OCRv6/rec/PP-OCRv6_rec_small/ppocrv6_dict.txt',
      ...OCR_SCRIPTS.map(script => `onnx/PP-OCRv5/rec/${script}_PP-OCRv5_rec_mobile.onnx`),
    ],
    sizeBytes: 95e6,
    license: 'Apache-2.0',
    phoneMemoryBytes: 2e9,
  },
  {
    name: 'BGE-VL Base',
    summary: 'Search by describing',
    kind: 'image_embedding',
    task: 'photo_search',
    repoId: 'BAAI/BGE-VL-base',
    fileNames: ['model.safetensors', 'config.json', 'vocab.json', 'merges.txt'],
    sizeBytes: 299e6,
    license: 'MIT',
    phoneMemoryBytes: 4e9,
    requiresListing: true,
  },
];
