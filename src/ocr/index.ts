export * from './ocrErrors';
export * from './ocrFormat';
export * from './ocrService';
