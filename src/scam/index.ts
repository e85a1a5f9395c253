export * from './scamChecks';
export * from './signals';
