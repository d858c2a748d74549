import type {Language} from '@viewing-notes/domain/language';

/** Makes the compiler require the same keys in both languages. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  'zh-TW': NoInfer<Messages>;
}): Record<Language, Messages> {
  return messages;
}
