export const THEME_IDS = [1, 2, 3, 4] as const;
export const MODES = ['light', 'dark', 'system'] as const;
export const QUIZ_LENGTHS = [10, 20, 30] as const;

export interface Profile {
  lang: string;
  themeId: (typeof THEME_IDS)[number];
  mode: (typeof MODES)[number];
  quizLength: (typeof QUIZ_LENGTHS)[number];
  createdAt: number;
  lastBackupAt: number | null;
}

export const defaultProfile = (lang: string, now: number): Profile => ({
  lang,
  themeId: 1,
  mode: 'system',
  quizLength: 10,
  createdAt: now,
  lastBackupAt: null,
});

/** Written without zod, because the first screen waits for this check and zod is slow to load. */
export function isProfile(value: unknown): value is Profile {
  const { lang, themeId, mode, quizLength, createdAt, lastBackupAt } = (value ?? {}) as Profile;
  return (
    typeof lang === 'string' &&
    THEME_IDS.includes(themeId) &&
    MODES.includes(mode) &&
    QUIZ_LENGTHS.includes(quizLength) &&
    Number.isInteger(createdAt) &&
    (lastBackupAt === null || Number.isInteger(lastBackupAt))
  );
}
