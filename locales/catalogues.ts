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
};
