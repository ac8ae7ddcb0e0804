// The i18next instance. Each JSON file is a namespace; three are shared with the phone app.
import { LANGUAGES } from '@showcart/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

const LANGUAGE_STORAGE_KEY = 'showcart:v1:officeLanguage';

const namespacesByPath = import.meta.glob(
  ['./*/*.json', '../../../src/locales/*/{common,errors,validation}.json'],
  { eager: true, import: 'default' },
);

function buildResources() {
  const resources = Object.fromEntries(LANGUAGES.map((language) => [language, {}]));
  for (const [path, messages] of Object.entries(namespacesByPath)) {
    const [, language, namespace] = path.match(/(\w+)\/(\w+)\.json$/);
    resources[language][namespace] = messages;
  }
  return resources;
}

function getPreferredLanguage() {
  const candidates = [localStorage.getItem(LANGUAGE_STORAGE_KEY), navigator.language.slice(0, 2)];
  return candidates.find((language) => LANGUAGES.includes(language)) ?? 'en';
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
window.addEventListener('languagechange', () => i18n.changeLanguage(getPreferredLanguage()));

/** Overrides the browser's language from now on. */
export function selectLanguage(language) {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  i18n.changeLanguage(language);
}

i18n.use(initReactI18next).init({
  resources: buildResources(),
  lng: getPreferredLanguage(),
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing translation: ${namespace}:${key}`),
});
