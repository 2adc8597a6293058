import { randomUUID } from 'node:crypto';
import type { SessionDetail } from '../../src/domain/model';
import { createDatabase } from '../../src/storage/database';
import { insertSessionDetail } from '../../src/storage/recordRepository';
import type { TestApp } from './testApp';

/** Adds copies of the first record of `template`, each in a Session of its own, until `recordCount` records exist. */
export async function fillRecords(app: TestApp, template: SessionDetail, recordCount: number) {
  const { records } = app.services;
  // Lets the services' background writes finish: this transaction does not pass through their queue.
  await app.advanceTime(0);
  await createDatabase(await app.dependencies.openDatabase()).runTransaction(async (transaction) => {
    for (let index = records.store.getState().recordCount; index < recordCount; index++) {
      const session = { ...template.session, id: randomUUID() };
      const identity = { id: randomUUID(), sessionId: session.id, recordNumber: `COPY-${index}` };
      const measurements = [{ ...template.measurements[0]!, ...identity, samples: [] }];
      await insertSessionDetail(transaction, { session, measurements, photos: [], edits: [] });
    }
  });
  await records.reloadRecords();
}
