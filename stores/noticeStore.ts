import { create } from 'zustand';
import { asFailure, type Failure, type FailureCode } from '@/src/core/domain/failure';

/** A failure that no screen has a place of its own for. */
export const useNoticeStore = create<{ failure: Failure | null }>(() => ({ failure: null }));

export const dismissNotice = (): void => useNoticeStore.setState({ failure: null });

export const notify = (error: unknown, fallback: FailureCode): void =>
  useNoticeStore.setState({ failure: asFailure(error, fallback) });

/** Whether the work succeeded. If not, the learner is told. */
export async function orNotify(fallback: FailureCode, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    notify(error, fallback);
    return false;
  }
}
