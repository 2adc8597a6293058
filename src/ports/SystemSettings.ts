export interface SystemSettings {
  openBluetoothSettings(): Promise<void>;
  /** Opens the page where a permanently denied permission can be granted. */
  openAppSettings(): Promise<void>;
}
