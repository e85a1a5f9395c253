export * from './hubErrors';
export * from './hubToken';
export * from './modelHub';
export * from './modelScopeHub';
