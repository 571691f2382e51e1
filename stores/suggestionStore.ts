import { create } from 'zustand';
import type { QueuedSuggestion } from '@/src/core/application/formRules';
import type { Draft, SuggestionQueue } from '@/src/core/application/suggestionQueue';
import { device, online } from '@/src/core/infrastructure/wiring';
import { notify, orNotify } from './noticeStore';

export { lengthOf, SUGGESTION_LENGTH, SUGGESTION_TYPES } from '@/src/core/application/formRules';
export type { Draft, QueuedSuggestion };

export const useSuggestionStore = create<{ items: QueuedSuggestion[] }>(() => ({ items: [] }));

let opening: Promise<SuggestionQueue> | undefined;

function queue(): Promise<SuggestionQueue> {
  opening ??= online()
    .then((services) =>
      services.openSuggestionQueue(services.device, {
        onChange: (items) => useSuggestionStore.setState({ items }),
        onError: (error) => notify(error, 'save_failed'),
      }),
    )
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}

/** Carries on sending what an earlier launch left. A learner who never suggested loads no network code. */
export const resumeSuggestions = (): Promise<boolean> =>
  orNotify('load_failed', async () => (await device.suggestionSlot.read()) && queue());

export const addSuggestion = async (draft: Draft): Promise<void> => (await queue()).add(draft);

export const retrySuggestion = (id: string): Promise<boolean> =>
  orNotify('save_failed', async () => (await queue()).retry(id));
