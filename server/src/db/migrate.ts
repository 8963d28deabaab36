import type Sqlite from 'better-sqlite3';

import { migrations } from '../migrations';

/** `user_version` holds the number of the last migration applied. */
export function applyMigrations(connection: Sqlite.Database): void {
  const version = connection.pragma('user_version', { simple: true }) as number;
  if (version > migrations.length) {
    throw new Error(
      `The database has schema version ${version}, but this server supports up to ` +
        `${migrations.length}. Run the newer version of Loupe that wrote it.`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    connection.transaction(() => {
      connection.exec(sql);
      connection.pragma(`user_version = ${index + 1}`);
    })();
  }
}
