import type { SystemSettings } from '../ports/SystemSettings';
import type { BackupService } from './backup/BackupService';
import type { ExportService } from './export/ExportService';
import type { GaugeService } from './gauges/GaugeService';
import type { PrintService } from './printing/PrintService';
import type { RecordService } from './records/RecordService';
import type { SessionService } from './session/SessionService';
import type { SettingsService } from './settings/SettingsService';
import type { SetupService } from './setup/SetupService';
import type { TaskService } from './tasks/TaskService';

/** The app's use cases. A method rejects with an AppError for every expected failure. */
export type Services = {
  backup: BackupService;
  export: ExportService;
  gauges: GaugeService;
  printing: PrintService;
  records: RecordService;
  session: SessionService;
  settings: SettingsService;
  setup: SetupService;
  systemSettings: SystemSettings;
  tasks: TaskService;
};
