import type Sqlite from 'better-sqlite3';

/** Values for the `:name` parameters of a statement. */
export type SqlParams = Record<string, string | number | Buffer | null>;

export type PreparedStatement = ReturnType<typeof prepareStatement>;

/** Reads rows as arrays and names their columns here, which takes half the library's time. */
export function prepareStatement(connection: Sqlite.Database, sql: string) {
  const statement = connection.prepare<[SqlParams], unknown[]>(sql);
  const columns = statement.reader ? statement.raw().columns() : [];
  // Copies of one object share its hidden class, so V8 keeps property access on them fast.
  const emptyRow = Object.fromEntries<unknown>(columns.map(({ name }) => [name, null]));

  function toRow(values: unknown[]): unknown {
    const row = { ...emptyRow };
    columns.forEach(({ name }, index) => (row[name] = values[index]));
    return row;
  }

  return {
    getRow(params: SqlParams): unknown {
      const values = statement.get(params);
      return values && toRow(values);
    },
    getRows: (params: SqlParams) => statement.all(params).map(toRow),
    getValue: (params: SqlParams) => statement.get(params)?.[0],
    run: (params: SqlParams) => statement.run(params).changes,
  };
}
