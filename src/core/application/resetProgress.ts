import type { Device } from './ports';

/** Also forgets which cloud record this progress grew from, so that the next backup asks before replacing it. */
export async function resetProgress({ progress }: Device): Promise<void> {
  const { stagedProfile } = await progress.readNotes();
  await progress.replaceHistory({ cards: [], sessions: [] }, { stagedProfile });
}
