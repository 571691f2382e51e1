import './pluralRules';
import { createInstance, type FormatterModule } from 'i18next';
import { CATALOGUES, type Messages } from '@/locales/catalogues';
import { languageOf, type Language } from '@/locales/languages';
import { formatNumber } from './digits';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Numbers in any message take the language's own digits. */
const numbers: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, code) =>
    typeof value === 'number' ? formatNumber(value, languageOf(code ?? '')) : value,
};

export const i18n = createInstance();

// No fallback language is loaded: a test holds every catalogue complete.
void i18n.use(numbers).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
});

export async function loadMessages({ code }: Language): Promise<void> {
  if (!i18n.hasResourceBundle(code, 'translation'))
    i18n.addResourceBundle(code, 'translation', (await CATALOGUES[code]()).default);
}
