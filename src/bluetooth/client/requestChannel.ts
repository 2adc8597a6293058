import type { GattConnection } from './gattConnection';

type RequestChannel<Reply> = {
  /** Resolves to the first reply from the start of the write on, or to null `timeoutMs` after the write. */
  sendRequest(bytes: Uint8Array): Promise<Reply | null>;
  /** Discards `reply` if no request is pending. */
  receiveReply(reply: Reply): void;
};

/** Pairs a write with the notification that answers it, one request at a time. */
export function createRequestChannel<Reply = void>(
  connection: GattConnection,
  writeRequest: (bytes: Uint8Array) => Promise<void>,
  timeoutMs: number,
): RequestChannel<Reply> {
  let resolveReply: ((reply: Reply) => void) | undefined;
  return {
    receiveReply: (reply) => resolveReply?.(reply),
    async sendRequest(bytes) {
      // The notification can arrive before the write resolves.
      const reply = new Promise<Reply>((resolve) => {
        resolveReply = resolve;
      });
      await writeRequest(bytes);
      return Promise.race([reply, connection.waitForDelay(timeoutMs).then(() => null)]);
    },
  };
}
