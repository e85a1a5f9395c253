import { CHAT_ERROR_TEXTS, listRecentMessages } from '../../../src/chat';
import { createId, getErrorCodeText } from '../../../src/common';
import { describePickedFile } from '../../node/nodeFilePicker';
import type { EvaluationTask } from '../evaluationTask';

export const evaluateFile: EvaluationTask = async (
  { chat, database, modelLibrary },
  absolutePath
) => {
  const model = await modelLibrary.importFiles([describePickedFile(absolutePath)]);
  if (model.errorCode) return [{ error: getErrorCodeText(model.errorCode, CHAT_ERROR_TEXTS) }];

  const conversationId = createId();
  const turn = await chat.sendMessage({ conversationId, text: 'my dog is Rex', modelId: model.id });
  await turn.finished;
  const [{ text, errorCode }] = await listRecentMessages(database, conversationId, 1);
  return [errorCode ? { text, error: getErrorCodeText(errorCode, CHAT_ERROR_TEXTS) } : { text }];
};
