import type { Language, Script } from '../../locales/languages';
import { fold, sensesOf } from '../../src/core/domain/text';

export const MAX_MEANING_LENGTH = 40;
const MAX_SENSES = 3;

const LETTERS: Partial<Record<Script, string>> = {
  Latin: "\\p{Script=Latin}'’ʻʼ¿¡",
  Japanese: '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}ー・〜',
  // Dhivehi writes the name of Allah in Arabic letters.
  Thaana: '\\p{Script=Thaana}ﷲ',
  Arabic: '\\p{Script=Arabic}\\u064b-\\u0655\\u0670',
};

/** Letters of the script that belong to a neighbouring language. */
const FOREIGN_LETTERS: Readonly<Record<string, RegExp>> = {
  ar: /[کیہھےپچژگ]/,
  fa: /[كيىہھےة]/,
  ur: /[كيىهة]/,
  sd: /[كیے]/,
  ps: /[كىہھے]/,
};

/** The zero-width non-joiner is part of these languages' spelling, between two letters. */
const USES_NON_JOINER = new Set(['fa', 'ps', 'ml']);

const commaOf = ({ script }: Language): string =>
  ({ Arabic: '، ', Thaana: '، ', Han: '，', Japanese: '、' })[script as string] ?? ', ';

const codePoint = (character: string): string =>
  `U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;

/** Joins senses with the script's own comma, whichever keyboard typed them. */
export const withOwnCommas = (meaning: string, language: Language): string =>
  meaning.split(/ ?[,،，、] ?/).join(commaOf(language));

/** Why a meaning cannot be shown to learners of this language, if there is a reason. */
export function meaningFault(meaning: string, language: Language, headword: string): string | undefined {
  const { code, script } = language;
  const visible = USES_NON_JOINER.has(code)
    ? meaning.replace(/(?<=[\p{L}\p{M}])\u200c(?=\p{L})/gu, '')
    : meaning;
  const invisible = /[\p{C}\p{Zl}\p{Zp}]/u.exec(visible);
  if (invisible) return `holds the invisible character ${codePoint(invisible[0])}`;

  const allowed = `${LETTERS[script] ?? `\\p{Script=${script}}`} ()（）!！?？؟…\\-${commaOf(language)}`;
  const stray = new RegExp(`[^${allowed}]`, 'u').exec(visible) ?? FOREIGN_LETTERS[code]?.exec(visible);
  if (stray)
    return `holds "${stray[0]}" (${codePoint(stray[0])}), which ${language.english} meanings do not use`;

  if ([...meaning].length > MAX_MEANING_LENGTH) return `is longer than ${MAX_MEANING_LENGTH} characters`;
  const senses = sensesOf(meaning);
  if (senses.length !== meaning.split(commaOf(language)).length)
    return 'has an empty sense, or a comma inside brackets';
  if (senses.length > MAX_SENSES) return `has more than ${MAX_SENSES} senses`;

  const word = fold(headword);
  const repeatsHeadword =
    code === 'ar' &&
    fold(meaning)
      .split(/[ ،()]+/)
      .some((part) => part === word || part === `ال${word}`);
  return repeatsHeadword ? 'contains the headword, so it teaches nothing' : undefined;
}
