/** A model file that holds this text is answered by a fake engine. */
export const SAMPLE_MARKER = 'atoll.sample';
