import { stringify } from 'csv-stringify/sync';
import type { Database } from './database';

/** The byte-order mark makes a spreadsheet read UTF-8, and a cell that looks like a formula gets a leading quote. */
export async function suggestionsCsv(db: Database): Promise<string> {
  const rows = await db.selectFrom('suggestions').selectAll().orderBy('created_at').orderBy('id').execute();
  const cells = rows.map((row) => [row.id, row.type, row.word_id, row.text, row.lang, row.created_at]);
  return stringify([['id', 'type', 'wordId', 'text', 'lang', 'createdAt'], ...cells], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
