import { fold } from '@/src/core/domain/text';

/** RESET works in every language, beside the translated word that the dialog shows. */
export const confirmsReset = (typed: string, shownWord: string): boolean =>
  ['reset', fold(shownWord)].includes(fold(typed));
