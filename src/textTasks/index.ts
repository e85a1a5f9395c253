export * from './transformPieces';
