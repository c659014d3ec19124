export type SqlValue = string | number | null;

/** What a SQLite driver provides: expo-sqlite on a phone, better-sqlite3 in Node. */
export interface SqlExecutor {
  /** Runs one statement and returns its rows; none for a statement that writes. */
  query<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Database extends SqlConnection {
  /** `work` must use `transaction`: a call on the database itself waits for the commit. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Serializes access to one connection, so that no read sees a half-applied transaction and no
 * unrelated write is lost in its rollback.
 */
export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    query: (sql, parameters) => enqueueTask(() => connection.query(sql, parameters)),
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    close: () => enqueueTask(() => connection.close()),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
