import { AppError } from '../../domain/AppError';
import type { PrintFailureCode } from '../../ports/PrinterSink';

export type SlipFailure = { code: PrintFailureCode | 'encodeFailed'; cause?: unknown };

const FAILURE_MESSAGES: Record<SlipFailure['code'], string> = {
  unreachable: 'The printer cannot be reached. Check that it is switched on and nearby, and that Bluetooth is on.',
  unsupported: 'The chosen device is not a supported receipt printer. Choose another one in Devices.',
  paperOut: 'The printer is out of paper. Load a new roll and close the cover.',
  writeFailed: 'The link to the printer broke. Switch the printer off and on, and keep it close to the tablet.',
  timeout: 'The printer stopped responding. Switch it off and on, and check its battery.',
  encodeFailed: 'The slip could not be prepared. Keep the app on screen while it prints.',
};

export function createNoPrinterError(): AppError {
  return new AppError({
    code: 'noPrinter',
    message: 'printer=null',
    userMessage: 'No printer is set up. Choose one in Devices.',
  });
}

export class PrintFailedError extends AppError {
  /** The slips sent before the failure, in the order of the ids given. A retry starts at this index. */
  readonly sentCount: number;

  constructor({ code, cause }: SlipFailure, sentCount: number, slipCount: number) {
    const progress = sentCount === 0 ? '' : ` Slips sent before that: ${sentCount} of ${slipCount}.`;
    super({
      code: 'printFailed',
      message: `slip failed with code=${code} at sentCount=${sentCount} of slipCount=${slipCount}`,
      userMessage: FAILURE_MESSAGES[code] + progress,
      cause,
    });
    this.sentCount = sentCount;
  }
}
