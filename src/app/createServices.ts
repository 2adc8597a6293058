import { AppError } from '../domain/AppError';
import type { Dependencies } from '../ports/Dependencies';
import { subscribeToAlerts } from '../services/alerts/subscribeToAlerts';
import { createBackupService } from '../services/backup/createBackupService';
import { createExportService } from '../services/export/createExportService';
import { createGaugeService } from '../services/gauges/createGaugeService';
import type { GaugeService } from '../services/gauges/GaugeService';
import { createPrintService } from '../services/printing/createPrintService';
import { createRecordService } from '../services/records/createRecordService';
import type { Services } from '../services/Services';
import { createSessionService } from '../services/session/createSessionService';
import { createSettingsService } from '../services/settings/createSettingsService';
import { createSetupService } from '../services/setup/createSetupService';
import { createTaskService } from '../services/tasks/createTaskService';
import type { TaskService } from '../services/tasks/TaskService';
import { scheduleFileCleanup } from '../storage/fileCleanup';
import { initializeDatabase } from '../storage/initializeDatabase';
import { toStorageError } from '../storage/storageErrors';

/** The composition root. Rejects with an AppError if the database cannot be used. */
export async function createServices(dependencies: Dependencies): Promise<Services> {
  try {
    return await composeServices(dependencies);
  } catch (cause) {
    const error = toStorageError(cause);
    if (error.code !== 'storageFailed') throw error;
    throw new AppError({
      code: 'databaseUnreadable',
      message: `Cannot open the database: ${error.message}`,
      userMessage:
        'The records on this tablet cannot be opened. They have not been changed. Restart the tablet and open the app ' +
        'again. Do not uninstall the app: that would delete the records.',
      cause,
    });
  }
}

async function composeServices(dependencies: Dependencies): Promise<Services> {
  const { alertPlayer, clock, photoSource, systemSettings } = dependencies;
  const database = await initializeDatabase(await dependencies.openDatabase());
  const context = { ...dependencies, database };

  const settings = await createSettingsService(context);
  const records = await createRecordService(context);
  const setup = await createSetupService({ ...context, settings });
  const session = await createSessionService({
    ...context,
    settings,
    records,
    setup,
    getGaugesState: () => gauges.store.getState(),
    photoSource: {
      acquirePhoto: (origin, path) => finishFileCleanup().then(() => photoSource.acquirePhoto(origin, path)),
    },
  });
  const isTestRunning = (): boolean => session.store.getState().phase === 'running';

  const taskRunner = createTaskService({ clock, isTestRunning });
  const tasks: TaskService = {
    ...taskRunner,
    runTask: (label, operation) => taskRunner.runTask(label, (task) => finishFileCleanup().then(() => operation(task))),
  };
  const printing = await createPrintService({ ...context, settings, records });
  const gauges: GaugeService = await createGaugeService({
    ...context,
    isGaugeInUse: (gaugeId) =>
      isTestRunning() && session.store.getState().points.some(({ point }) => point.gaugeId === gaugeId),
  });
  const backup = await createBackupService({ ...context, settings, gauges, records, tasks });
  const exportService = createExportService({ ...context, settings, records, tasks });

  subscribeToAlerts({ alertPlayer, session, settings });
  // Photos and tasks write files before the database refers to them, so both wait for this cleanup.
  const finishFileCleanup = scheduleFileCleanup(context);

  return { backup, export: exportService, gauges, printing, records, session, settings, setup, systemSettings, tasks };
}
