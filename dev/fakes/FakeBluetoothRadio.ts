import type { BluetoothRadio, BluetoothState } from '../../src/ports/BluetoothRadio';

export class FakeBluetoothRadio implements BluetoothRadio {
  private state: BluetoothState = 'on';
  private readonly listeners = new Set<(state: BluetoothState) => void>();

  getState(): BluetoothState {
    return this.state;
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }

  async requestAccess(): Promise<void> {
    this.setState(this.state);
  }

  subscribeToState(listener: (state: BluetoothState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
