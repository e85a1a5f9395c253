export * from './mcpErrors';
export * from './mcpService';
export * from './serverForm';
export * from './serverQueries';
