import type { Language } from '@/locales/languages';

export function localDigits(text: string, { zero }: Language): string {
  return zero
    ? text.replace(/[0-9]/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)))
    : text;
}

/** Written without Intl, which lacks several of our languages in both Hermes and browsers. */
export const formatNumber = (value: number, language: Language, decimals = 0): string =>
  localDigits(value.toFixed(decimals), language).replace('.', language.decimal);
