import { open } from '@op-engineering/op-sqlite';
import type { SqlExecutor, SqlRow } from '../ports/SqlExecutor';
import { getDataDirectory } from './dataDirectory';
import { getRecorderPlatform } from './recorderPlatform';

export async function openDatabase(): Promise<SqlExecutor> {
  const directoryUri = getDataDirectory().uri;
  // `location` is an absolute path, not a URI. op-sqlite creates the directory.
  const connection = open({ name: 'records.sqlite', location: decodeURIComponent(new URL(directoryUri).pathname) });
  await getRecorderPlatform().excludeFromCloudBackup?.(directoryUri);

  return {
    async executeSql(sql, parameters = []) {
      // op-sqlite binds an integer beyond 32 bits as REAL. An INTEGER column converts it back without loss.
      const { rows } = await connection.execute(sql, [...parameters]);
      return rows as SqlRow[];
    },
  };
}
