export * from './RuntimeProvider';
export * from './useActionRunner';
export * from './useDraft';
export * from './useLiveQuery';
export * from './useOpenedRuntime';
export * from './useTaskModel';
