const QURANIC_FORMS: Readonly<Record<string, string>> = {
  '\u064b': '\u08f0',
  '\u064c': '\u08f1',
  '\u064d': '\u08f2',
  '\u0652': '\u06e1',
};

/** A headword as the Quran prints it: tanwīn side by side, and the open sukoon. Verses keep their own marks. */
export const displayForm = (headword: string): string =>
  headword.replace(/[\u064b-\u064d\u0652]/g, (mark) => QURANIC_FORMS[mark]);

/** Roots are shown as separate letters. */
export const spacedRoot = (root: string): string => [...root].join(' ');
