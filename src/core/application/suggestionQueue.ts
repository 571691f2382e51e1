import {
  queueSchema,
  suggestionSchema,
  type QueuedSuggestion,
  type Suggestion,
} from '../../contract/schemas';
import { Failure } from '../domain/failure';
import { createTurns } from './inTurn';
import type { ConnectedDevice } from './ports';

/** The pauses between the five attempts, in milliseconds. */
const BACK_OFF = [2_000, 5_000, 15_000, 45_000];

export type Draft = Pick<Suggestion, 'type' | 'wordId' | 'text' | 'lang'>;

export interface SuggestionQueue {
  /** Resolves once the suggestion is stored. Sending goes on by itself. */
  add(draft: Draft): Promise<void>;
  retry(id: string): Promise<void>;
}

export interface QueueListener {
  onChange(items: QueuedSuggestion[]): void;
  /** A write failed while sending in the background. */
  onError(error: unknown): void;
}

function parseQueue(json: string | null): QueuedSuggestion[] {
  try {
    return queueSchema.parse(JSON.parse(json ?? '[]'));
  } catch {
    throw new Failure('unreadable_suggestions');
  }
}

/** Loads the stored suggestions, newest first, and sends the pending ones whenever there is a connection. */
export async function openSuggestionQueue(
  device: ConnectedDevice,
  listener: QueueListener,
): Promise<SuggestionQueue> {
  const { backend, connectivity, suggestionSlot } = device;
  const inTurn = createTurns();
  const inFlight = new Set<string>();
  const pauses = new Map<string, ReturnType<typeof setTimeout>>();
  let items = parseQueue(await suggestionSlot.read());

  const save = (edit: (current: QueuedSuggestion[]) => QueuedSuggestion[]): Promise<void> =>
    inTurn(async () => {
      const edited = edit(items);
      await suggestionSlot.write(JSON.stringify(edited));
      items = edited;
      listener.onChange(items);
    });

  const update = (id: string, change: Partial<QueuedSuggestion>): Promise<void> =>
    save((current) => current.map((item) => (item.id === id ? { ...item, ...change } : item)));

  async function attempt({ status: _status, attempts, ...suggestion }: QueuedSuggestion): Promise<void> {
    if (!(await connectivity.isOnline())) return;
    const arrived = await backend.sendSuggestion(suggestion).then(
      () => true,
      () => false,
    );
    if (arrived) return update(suggestion.id, { status: 'sent' });
    if (!(await connectivity.isOnline())) return;
    const pause: number | undefined = BACK_OFF[attempts];
    await update(suggestion.id, { attempts: attempts + 1, status: pause ? 'pending' : 'failed' });
    if (pause)
      pauses.set(
        suggestion.id,
        setTimeout(() => send(suggestion.id), pause),
      );
  }

  function send(id: string): void {
    const item = items.find((candidate) => candidate.id === id);
    if (item?.status !== 'pending' || inFlight.has(id)) return;
    clearTimeout(pauses.get(id));
    inFlight.add(id);
    void attempt(item)
      .catch(listener.onError)
      .finally(() => inFlight.delete(id));
  }

  listener.onChange(items);
  connectivity.watch((online) => online && items.forEach(({ id }) => send(id)));

  return {
    async add(draft) {
      const { data } = suggestionSchema.safeParse({
        ...draft,
        id: device.newId(),
        createdAt: new Date(device.now()).toISOString(),
      });
      if (!data) throw new Failure('invalid_text');
      await save((current) => [{ ...data, status: 'pending', attempts: 0 }, ...current]);
      send(data.id);
    },
    async retry(id) {
      await update(id, { status: 'pending', attempts: 0 });
      send(id);
    },
  };
}
