import type { Statement } from 'better-sqlite3';
import type { Database } from './openDatabase';

const statementsByDatabase = new WeakMap<Database, Map<string, Statement>>();

/** Prepares `sql` once per connection. Use it for a query that runs on most requests. */
export function getStatement<Parameters extends unknown[], Row>(
  database: Database,
  sql: string,
): Statement<Parameters, Row> {
  const statements = statementsByDatabase.get(database) ?? new Map<string, Statement>();
  statementsByDatabase.set(database, statements);
  if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
  return statements.get(sql) as Statement<Parameters, Row>;
}
