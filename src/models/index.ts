export * from './deviceFit';
export * from './formats/ggufFormat';
export * from './formats/modelFormat';
export * from './languageModels';
export { allowLoadOnRetry, clearCrashMarker } from './loadMarker';
export * from './modelErrors';
export * from './modelLibrary';
export * from './modelQueries';
export { sumSizeBytes } from './modelStorage';
export * from './modelTasks';
export * from './scheduler/modelScheduler';
export * from './catalog/catalogEntries';
export * from './catalog/listHubOffers';
export * from './catalog/suggestModels';
export * from './downloads/downloadErrors';
export { resolveHubFiles } from './downloads/downloadModel';
export {
  createCatalogRequest,
  findRequestedModel,
  isUnfinishedDownload,
} from './downloads/downloadRows';
export * from './downloads/downloadTypes';
export * from './downloads/modelDownloads';
export * from './formats/inspection';
export * from './formats/onnxFiles';
