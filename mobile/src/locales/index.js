import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { useSyncExternalStore } from 'react';
import en from './en';
import zh from './zh';

export const LANGUAGE_NAMES = { zh: '简体中文', en: 'English' };

const i18n = new I18n({ en, zh });
i18n.pluralization.register('zh', (_i18n, count) => (count === 0 ? ['zero', 'other'] : ['other']));

// One pass, so that a value which itself looks like a placeholder stays as it was typed.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}|\{\{(\w+)\}\}/g, (_match, percentName, braceName) =>
    String(values[percentName ?? braceName] ?? ''),
  );

// A function per language, so that a memo which depends on `t` is redone when the language changes.
const translators = {
  zh: (key, values) => i18n.t(key, { ...values, locale: 'zh' }),
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
};

/** The first of the device's languages that the app speaks, else Chinese. */
export function deviceLanguage() {
  const preferred = getLocales().map(({ languageCode }) => languageCode);
  return preferred.find((code) => code in translators) ?? 'zh';
}

i18n.locale = deviceLanguage();

export const getLanguage = () => i18n.locale;

export function setLanguage(language) {
  i18n.locale = language;
}

/** For code outside components. Components use `useT`, which follows a change of language. */
export const translate = (key, values) => translators[getLanguage()](key, values);

const subscribe = (listener) => i18n.onChange(listener);

/** 'zh' or 'en'. */
export const useLanguage = () => useSyncExternalStore(subscribe, getLanguage);

export const useT = () => translators[useLanguage()];
