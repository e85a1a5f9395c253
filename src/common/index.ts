export * from './abort';
export * from './createId';
export * from './createTitle';
export * from './errors';
export * from './foldText';
export * from './format';
export * from './parseJson';
export * from './splitText';
