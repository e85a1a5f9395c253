import { z } from 'zod';
import { CAMERA_MOVES } from '../inference';
import { IMAGE_SHAPES, IMAGE_STYLES } from './imagePresets';

export const MAX_PROMPT_LENGTH = 300;
export const MAX_STEP_COUNT = 12;
export const MAX_SEED = 999_999_999;
export const VIDEO_DURATIONS_SEC = [3, 5, 8];
export const MUSIC_DURATIONS_SEC = { track: [15, 30, 60], effect: [2, 5, 10] };

const promptSchema = z.string().trim().min(1).max(MAX_PROMPT_LENGTH);
const seedSchema = z.int().min(0).max(MAX_SEED);

export const creationSettingsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('image'),
    prompt: promptSchema,
    negativePrompt: z.string().trim().max(MAX_PROMPT_LENGTH),
    style: z.object(IMAGE_STYLES).keyof(),
    shape: z.object(IMAGE_SHAPES).keyof(),
    size: z.enum(['standard', 'draft']),
    stepCount: z.int().min(1).max(MAX_STEP_COUNT),
    seed: seedSchema,
  }),
  z.object({ type: z.literal('upscale'), factor: z.literal([2, 4]) }),
  z.object({
    type: z.literal('video'),
    durationSec: z.number().min(1).max(8),
    move: z.enum(CAMERA_MOVES),
  }),
  z.object({
    type: z.literal('music'),
    prompt: promptSchema,
    mode: z.enum(['track', 'effect']),
    durationSec: z.number().min(1).max(60),
    seed: seedSchema,
  }),
]);

export type CreationSettings = z.infer<typeof creationSettingsSchema>;
/** Each type is also the name of its model task. */
export type CreationType = CreationSettings['type'];
export type SettingsOf<Type extends CreationType> = Extract<CreationSettings, { type: Type }>;

export function getCreationSettings({ params }: { params: unknown }): CreationSettings {
  return creationSettingsSchema.parse(params);
}

export function isPremiumType(type: CreationType): boolean {
  return type === 'video' || type === 'music';
}

/** Six digits at most, so that a seed is easy to read and type. */
export function createRandomSeed(): number {
  return Math.floor(Math.random() * 1e6);
}
