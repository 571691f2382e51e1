import { dayOf } from '../domain/calendar';
import type { Device } from './ports';

const DAYS_SHOWN = 14;

export interface DayActivity {
  day: number;
  answers: number;
}

/** The last 14 local dates, today last. */
export async function recentActivity({ progress, now }: Device): Promise<DayActivity[]> {
  const firstDay = dayOf(now()) - DAYS_SHOWN + 1;
  const counts = await progress.answersPerDay(firstDay);
  return Array.from({ length: DAYS_SHOWN }, (_, index) => ({
    day: firstDay + index,
    answers: counts.get(firstDay + index) ?? 0,
  }));
}
