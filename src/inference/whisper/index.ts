export * from './whisperStt';
