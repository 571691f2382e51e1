import { deferred, type Deferred } from '../shared/deferred';
import type * as screens from './screens';

const later = (name: keyof typeof screens): Deferred<object> =>
  deferred(async () => (await import('./screens'))[name]);

export const LATER_SCREENS = {
  backup: later('BackupScreen'),
  onboarding: later('OnboardingScreen'),
  profile: later('ProfileScreen'),
  quiz: later('QuizScreen'),
  results: later('ResultsScreen'),
  stats: later('StatsScreen'),
  suggestions: later('SuggestionsScreen'),
};
