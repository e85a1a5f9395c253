export * from './device';
export * from './filePicker';
export * from './fileSystem';
export * from './sql';
