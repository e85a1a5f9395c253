import { createLlamaLlm } from '../inference/llama';
import type { Services } from '../services';
import { createPhoneClipboard, createPhoneDevice } from './phoneDevice';
import { createPhoneFilePicker } from './phoneFilePicker';
import { createPhoneFileSystem } from './phoneFileSystem';
import { createPhoneLlamaBinding } from './phoneLlamaBinding';
import { createPhoneSqlDriver } from './phoneSqlDriver';

export function createPhoneServices(): Services {
  return {
    clipboard: createPhoneClipboard(),
    device: createPhoneDevice(),
    filePicker: createPhoneFilePicker(),
    fileSystem: createPhoneFileSystem(),
    llm: createLlamaLlm(createPhoneLlamaBinding()),
    sqlDriver: createPhoneSqlDriver(),
  };
}
