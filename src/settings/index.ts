export * from './eraseStoredData';
export * from './measureStorage';
export * from './settingsService';
