export * from './abort';
export * from './createId';
export * from './createTitle';
export * from './errors';
export * from './format';
export * from './parseJson';
export * from './splitText';
