import { customAlphabet } from 'nanoid/non-secure';

/** Ids name rows and directories, so they are lowercase: some file systems ignore case. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
