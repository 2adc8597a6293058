import type { Printer } from '../domain/model';
import type { SqlExecutor } from '../ports/SqlExecutor';
import { readValue, writeValue } from './keyValueRepository';

const PRINTER_KEY = 'printer';

export function readPrinter(executor: SqlExecutor): Promise<Printer | null> {
  return readValue<Printer>(executor, PRINTER_KEY);
}

export function writePrinter(executor: SqlExecutor, printer: Printer | null): Promise<void> {
  return writeValue(executor, PRINTER_KEY, printer);
}
