import type { ProgressStore } from '../../application/ports';
import { rowOfCard } from '../../domain/card';
import { correctCountOf } from '../../domain/session';
import type { Database } from './database';
import { answerRow, insertRows, selectCards, selectRows, selectSessions, sessionRow } from './rows';

export function createProgressStore({ run, transaction }: Database): ProgressStore {
  return {
    loadCards: () => run(selectCards),

    addSession: (session) =>
      run((sql) => insertRows(sql, 'INSERT INTO sessions', [sessionRow(session, null)])),

    addAnswer: (session, card) =>
      transaction(async (sql) => {
        const { id, answers, state, endedAt } = session;
        const [{ number }] = await sql.getAllAsync<{ number: number }>(
          'UPDATE sessions SET total = ?, correct = ?, state = ?, ended_at = ? WHERE id = ? RETURNING number',
          [answers.length, correctCountOf(session), state, endedAt, id],
        );
        const position = answers.length - 1;
        await insertRows(sql, 'INSERT INTO answers', [answerRow(answers[position], number, position)]);
        await insertRows(sql, 'REPLACE INTO cards', [rowOfCard(card)]);
      }),

    abandonSessions: () =>
      transaction((sql) =>
        sql.execAsync(`
          DELETE FROM sessions WHERE state = 'active' AND total = 0;
          UPDATE sessions
          SET state = 'abandoned', ended_at = (SELECT max(answered_at) FROM answers WHERE session_number = number)
          WHERE state = 'active';
        `),
      ),

    mixUpsOf: (wordIds) =>
      run(async (sql) => {
        const rows = await selectRows<[number, number, number]>(
          sql,
          'word_id, other_id, times',
          'mix_ups WHERE word_id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(wordIds)],
        );
        const mixUps = new Map(wordIds.map((id) => [id, new Map<number, number>()]));
        for (const [wordId, otherId, times] of rows) mixUps.get(wordId)?.set(otherId, times);
        return mixUps;
      }),

    answersPerDay: (firstDay) =>
      run(async (sql) => {
        const perDay = '(SELECT day, count(*) AS total FROM answers WHERE day >= ? GROUP BY day)';
        return new Map(await selectRows<[number, number]>(sql, 'day, total', perDay, [firstDay]));
      }),

    readHistory: () =>
      run(async (sql) => ({ cards: await selectCards(sql), sessions: await selectSessions(sql) })),

    replaceHistory: ({ cards, sessions }, notes) =>
      transaction(async (sql) => {
        await sql.execAsync(
          ['answers', 'sessions', 'cards', 'mix_ups', 'notes']
            .map((table) => `DELETE FROM ${table};`)
            .join(''),
        );
        await insertRows(sql, 'INSERT INTO cards', cards.map(rowOfCard));
        await insertRows(sql, 'INSERT INTO sessions', sessions.map(sessionRow));
        const answers = sessions.flatMap((session, number) =>
          session.answers.map((answer, position) => answerRow(answer, number, position)),
        );
        await insertRows(sql, 'INSERT INTO answers', answers);
        await insertRows(
          sql,
          'INSERT INTO notes',
          Object.entries(notes).filter(([, value]) => value !== undefined),
        );
      }),

    readNotes: () =>
      run(async (sql) => Object.fromEntries(await selectRows<[string, string]>(sql, 'name, value', 'notes'))),

    writeNote: (name, value) =>
      run(async (sql) => {
        if (value === null) await sql.runAsync('DELETE FROM notes WHERE name = ?', [name]);
        else await sql.runAsync('REPLACE INTO notes VALUES (?, ?)', [name, value]);
      }),
  };
}
