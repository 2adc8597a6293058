export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface BluetoothRadio {
  /** Requests the permissions and reports the resulting state to the listeners. Repeatable; never rejects. */
  requestAccess(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToState(listener: (state: BluetoothState) => void): () => void;
}
