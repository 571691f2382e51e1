import type { Card, Cards } from '../domain/card';
import type { Device } from './ports';

/** A later release's backup may hold words that this one lacks. They stay stored, but are not asked. */
export const taughtCards = ({ catalogue }: Device, cards: Card[]): Cards =>
  new Map(
    cards.filter(({ wordId }) => catalogue.wordsCovered.has(wordId)).map((card) => [card.wordId, card]),
  );

/** At launch no quiz is running, so a session that is still active was cut short. */
export async function loadProgress(device: Device): Promise<Cards> {
  await device.progress.abandonSessions();
  return taughtCards(device, await device.progress.loadCards());
}
