import { ggufFormat, type ModelFormat } from './models';

/** Import, Hub Browse and the catalog all use this registry. The first matching format applies. */
export const MODEL_FORMATS: ModelFormat[] = [ggufFormat];
