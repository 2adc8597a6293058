import { createOperationQueue } from '../domain/operationQueue';
import type { Printer } from '../domain/model';
import type { CancelTimer, Clock } from '../ports/Clock';
import type { PrinterSink, PrintFailureCode, PrintResult } from '../ports/PrinterSink';
import { BleError } from './client/BleError';
import type { Connector } from './client/connector';
import type { Advertisement, Scanner } from './client/scanner';
import { findModelByAdvertisedName } from './gauges/gaugeModels';
import { openPrinterChannel, type PrinterChannel } from './printers/printerChannel';

/** The slips of one test share a connection. After this idle time the printer is released for other devices. */
const IDLE_TIMEOUT_MS = 2_000;

type PrinterLink = { printerId: string; lifetime: AbortController; channel: Promise<PrinterChannel> };
type PrinterSinkDependencies = { clock: Clock; scanner: Scanner; connector: Connector };

/** A printer need not advertise its print service, so every peripheral but a gauge is a candidate. */
function identifyPrinter({ id, name }: Advertisement): Printer | null {
  return findModelByAdvertisedName(name) ? null : { id, name };
}

function getFailureCode(error: unknown, isChannelOpen: boolean): PrintFailureCode {
  const errorCode = error instanceof BleError ? error.code : null;
  if (isChannelOpen) return errorCode === 'timeout' ? 'timeout' : 'writeFailed';
  return errorCode === 'unsupportedDevice' ? 'unsupported' : 'unreachable';
}

export function createBlePrinterSink({ clock, scanner, connector }: PrinterSinkDependencies): PrinterSink {
  const enqueueJob = createOperationQueue();
  let link: PrinterLink | null = null;
  let cancelIdleTimer: CancelTimer | undefined;

  function acquireLink(printerId: string): PrinterLink {
    cancelIdleTimer?.();
    if (link?.printerId === printerId && !link.lifetime.signal.aborted) return link;
    link?.lifetime.abort();
    const lifetime = new AbortController();
    const channel = connector.openConnection(printerId, { lifetime, isBackground: false }).then(openPrinterChannel);
    link = { printerId, lifetime, channel };
    return link;
  }

  async function runJob(printerId: string, jobBytes: Uint8Array): Promise<PrintResult> {
    const { lifetime, channel: pendingChannel } = acquireLink(printerId);
    let channel: PrinterChannel | null = null;
    try {
      channel = await pendingChannel;
      if (await channel.isPaperOut()) return { ok: false, code: 'paperOut' };
      await channel.sendBytes(jobBytes);
      // The roll can end within the slip.
      return (await channel.isPaperOut()) ? { ok: false, code: 'paperOut' } : { ok: true };
    } catch (error) {
      lifetime.abort();
      return { ok: false, code: getFailureCode(error, channel !== null) };
    } finally {
      cancelIdleTimer = clock.setTimeout(() => lifetime.abort(), IDLE_TIMEOUT_MS);
    }
  }

  return {
    scanPrinters: (onFound, signal) => scanner.scanPeripherals(identifyPrinter, (printer) => onFound(printer), signal),
    writeJob: (printerId, jobBytes) => enqueueJob(() => runJob(printerId, jobBytes)),
  };
}
