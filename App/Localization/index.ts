import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import account from './en/account.json';
import audio from './en/audio.json';
import common from './en/common.json';
import community from './en/community.json';
import map from './en/map.json';
import measure from './en/measure.json';
import report from './en/report.json';
import sessions from './en/sessions.json';

const en = {...common, ...measure, ...sessions, ...audio, ...report, ...account, ...map, ...community};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React renders text as text; the report template escapes its own values.
  interpolation: {escapeValue: false},
});
