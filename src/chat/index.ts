export * from './chatErrors';
export * from './chatService';
export * from './conversationQueries';
export * from './draftQueries';
export * from './messageQueries';
export type { OutgoingMessage } from './storeTurn';
