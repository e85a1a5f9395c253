import { AGENT_ERROR_TEXTS } from '../agent';
import { AppError, type ErrorTexts } from '../common';
import { DOCUMENT_ERROR_TEXTS } from '../documents';
import { MODEL_ERROR_TEXTS } from '../models';

export type ChatErrorCode =
  | 'message_too_long'
  | 'message_empty'
  | 'reply_in_progress'
  | 'question_missing'
  | 'reply_empty'
  | 'image_unreadable'
  | 'too_many_attachments'
  | 'vision_model_required';

export class ChatError extends AppError<ChatErrorCode> {}

export const CHAT_ERROR_TEXTS: ErrorTexts<ChatErrorCode> = {
  ...AGENT_ERROR_TEXTS,
  ...MODEL_ERROR_TEXTS,
  ...DOCUMENT_ERROR_TEXTS,
  image_unreadable: 'This photo can’t be opened. Try another one.',
  too_many_attachments: 'A message can have four attachments. Remove one to add another.',
  vision_model_required: 'This model can’t see photos. Switch to one that can.',
  message_too_long: 'This message is too long for this model. Shorten it or send it in parts.',
  message_empty: 'Write a message first.',
  reply_in_progress: 'Wait for this answer to finish, or stop it.',
  question_missing: 'The question for this answer was deleted.',
  reply_empty: 'The model gave no answer. Try again or rephrase your message.',
};
