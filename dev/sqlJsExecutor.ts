import type { Database } from 'sql.js';
import type { SqlExecutor, SqlRow } from '../src/ports/SqlExecutor';

export function createSqlJsExecutor(database: Database): SqlExecutor {
  return {
    async executeSql(sql, parameters = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlRow[] = [];
        // `getAsObject` would decode the column names again for every row.
        let columnNames: string[] | undefined;
        while (statement.step()) {
          columnNames ??= statement.getColumnNames();
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row as SqlRow);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
