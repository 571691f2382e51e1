import type { Migration } from 'kysely';

export interface Tables {
  accounts: { id: string; email: string; password_hash: string };
  tokens: { hash: string; account_id: string; expires_at: number };
  backups: { account_id: string; schema_version: number; created_at: string; payload: string };
  suggestions: {
    id: string;
    type: string;
    word_id: number | null;
    text: string;
    lang: string;
    created_at: string;
  };
}

/** Append only. Each step runs on both SQLite and PostgreSQL, and can be run again: on SQLite, Kysely gives it no transaction. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_first_tables': {
    async up({ schema }) {
      await schema
        .createTable('accounts')
        .ifNotExists()
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('password_hash', 'text', (column) => column.notNull())
        .execute();
      await schema
        .createTable('tokens')
        .ifNotExists()
        .addColumn('hash', 'text', (column) => column.primaryKey())
        .addColumn('account_id', 'text', (column) =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .execute();
      await schema.createIndex('tokens_by_account').ifNotExists().on('tokens').column('account_id').execute();
      await schema
        .createTable('backups')
        .ifNotExists()
        .addColumn('account_id', 'text', (column) =>
          column.primaryKey().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('schema_version', 'integer', (column) => column.notNull())
        .addColumn('created_at', 'text', (column) => column.notNull())
        .addColumn('payload', 'text', (column) => column.notNull())
        .execute();
      await schema
        .createTable('suggestions')
        .ifNotExists()
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('type', 'text', (column) => column.notNull())
        .addColumn('word_id', 'integer')
        .addColumn('text', 'text', (column) => column.notNull())
        .addColumn('lang', 'text', (column) => column.notNull())
        .addColumn('created_at', 'text', (column) => column.notNull())
        .execute();
    },
  },
};
