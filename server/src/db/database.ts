import Sqlite from 'better-sqlite3';

import { applyMigrations } from './migrate';
import { type PreparedStatement, prepareStatement, type SqlParams } from './statement';

/**
 * A thin layer over better-sqlite3: each statement is prepared once and takes bound parameters.
 *
 * SQLite compiles a statement again on every run if its plan can depend on a parameter: one in a
 * LIMIT, or one compared with the column of a partial index's condition. A unary plus, as in
 * `LIMIT +:limit`, hides the value from the planner and prevents that.
 */
export class Database {
  readonly #connection: Sqlite.Database;
  readonly #statements = new Map<string, PreparedStatement>();
  readonly #transaction: Sqlite.Transaction<(operation: () => unknown) => unknown>;
  readonly #commitCallbacks: (() => void)[] = [];

  constructor(filePath: string) {
    this.#connection = new Sqlite(filePath);
    this.#connection.pragma('journal_mode = WAL');
    // In WAL mode the library defaults to NORMAL, which can lose commits in a power failure.
    this.#connection.pragma('synchronous = FULL');
    this.#connection.pragma('foreign_keys = ON');
    // Without this, INSERT OR REPLACE deletes a row without firing the triggers that protect it.
    this.#connection.pragma('recursive_triggers = ON');
    // Otherwise a savepoint's journal moves to a temporary file once it exceeds 64 KB.
    this.#connection.pragma('temp_store = MEMORY');
    applyMigrations(this.#connection);
    this.#transaction = this.#connection.transaction((operation) => operation());
  }

  getRow<Row>(sql: string, params: SqlParams = {}): Row | undefined {
    return this.#getStatement(sql).getRow(params) as Row | undefined;
  }

  getRows<Row>(sql: string, params: SqlParams = {}): Row[] {
    return this.#getStatement(sql).getRows(params) as Row[];
  }

  /** The first column of the first row, or 0 if that is NULL or there is no row. */
  getNumber(sql: string, params: SqlParams = {}): number {
    return Number(this.#getStatement(sql).getValue(params) ?? 0);
  }

  /** Returns the number of changed rows. */
  runStatement(sql: string, params: SqlParams = {}): number {
    return this.#getStatement(sql).run(params);
  }

  /** Runs the synchronous `operation` atomically. A nested call becomes a savepoint. */
  runTransaction<Result>(operation: () => Result): Result {
    const callbackCount = this.#commitCallbacks.length;
    let result: Result;
    try {
      result = this.#transaction.immediate(operation) as Result;
    } catch (error) {
      this.#commitCallbacks.length = callbackCount;
      throw error;
    }
    if (!this.#connection.inTransaction) {
      for (const callback of this.#commitCallbacks.splice(0)) callback();
    }
    return result;
  }

  /**
   * Commits the writes of `operation` without waiting for the disk. They survive a crash of the
   * process, and the next ordinary commit makes them survive a power failure too.
   */
  runWithoutFsync<Result>(operation: () => Result): Result {
    if (this.#connection.inTransaction) return operation();
    this.#connection.exec('PRAGMA synchronous = NORMAL');
    try {
      return operation();
    } finally {
      this.#connection.exec('PRAGMA synchronous = FULL');
    }
  }

  /** Defers a side effect until the current transaction commits, and drops it on rollback. */
  runAfterCommit(callback: () => void): void {
    if (this.#connection.inTransaction) this.#commitCallbacks.push(callback);
    else callback();
  }

  close(): void {
    this.#connection.close();
  }

  #getStatement(sql: string): PreparedStatement {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = prepareStatement(this.#connection, sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }
}
