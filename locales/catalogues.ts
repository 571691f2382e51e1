import type english from './en/common.json';

export type Messages = typeof english;

/** Each language's interface text is its own file, so that only the chosen one is loaded. */
export const CATALOGUES: Readonly<Record<string, () => Promise<{ default: object }>>> = {
  en: () => import('./en/common.json'),
  fr: () => import('./fr/common.json'),
  ar: () => import('./ar/common.json'),
  tr: () => import('./tr/common.json'),
  ur: () => import('./ur/common.json'),
  hi: () => import('./hi/common.json'),
  id: () => import('./id/common.json'),
  bn: () => import('./bn/common.json'),
  ta: () => import('./ta/common.json'),
  de: () => import('./de/common.json'),
  ml: () => import('./ml/common.json'),
  zh: () => import('./zh/common.json'),
  fa: () => import('./fa/common.json'),
  dv: () => import('./dv/common.json'),
  sd: () => import('./sd/common.json'),
  sq: () => import('./sq/common.json'),
  ru: () => import('./ru/common.json'),
  es: () => import('./es/common.json'),
  pt: () => import('./pt/common.json'),
  it: () => import('./it/common.json'),
  nl: () => import('./nl/common.json'),
  ms: () => import('./ms/common.json'),
  bs: () => import('./bs/common.json'),
  sw: () => import('./sw/common.json'),
  uz: () => import('./uz/common.json'),
  az: () => import('./az/common.json'),
  ja: () => import('./ja/common.json'),
  ha: () => import('./ha/common.json'),
  so: () => import('./so/common.json'),
  ps: () => import('./ps/common.json'),
};
