import type {Language} from '@viewing-notes/domain/language';
import {createInstance, type i18n} from 'i18next';
import mapValues from 'lodash/mapValues.js';
import {adImport} from './messages/ad-import.ts';
import {checklist} from './messages/checklist.ts';
import {common} from './messages/common.ts';
import {community} from './messages/community.ts';
import {compare} from './messages/compare.ts';
import {errors} from './messages/errors.ts';
import {myNotes} from './messages/my-notes.ts';
import {noteDetail} from './messages/note-detail.ts';
import {noteEditor} from './messages/note-editor.ts';
import {note} from './messages/note.ts';
import {profile} from './messages/profile.ts';
import {signIn} from './messages/sign-in.ts';

const NAMESPACES = {
  adImport,
  checklist,
  common,
  community,
  compare,
  errors,
  myNotes,
  note,
  noteDetail,
  noteEditor,
  profile,
  signIn,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {[Namespace in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Namespace]['en']};
  }
}

/** Returns zh-TW when the device prefers any Chinese to English, and otherwise English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedTag = languageTags.find((tag) => /^(zh|en)\b/.test(tag));
  return supportedTag?.startsWith('zh') ? 'zh-TW' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: {[language]: mapValues(NAMESPACES, (messages) => messages[language])},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: {escapeValue: false},
  });
  return instance;
}
