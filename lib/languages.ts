export { directionOf, languageOf, type Language } from '@/locales/languages';
