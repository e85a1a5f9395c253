export * from './abort';
export * from './createId';
export * from './errors';
export * from './format';
export * from './parseJson';
export * from './splitText';
