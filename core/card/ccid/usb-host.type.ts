export interface UsbReaderDevice {
  deviceId: number;
  hasPermission: boolean;
}

/** The bulk endpoints of the open reader. Both reject when the transfer fails. */
export interface UsbBulkPipe {
  writeBulk(bytes: Uint8Array, timeoutMs: number): Promise<void>;
  /** Returns one transfer, which may be only a part of a CCID message. */
  readBulk(timeoutMs: number): Promise<Uint8Array>;
}

/** Raw access to USB devices of the smart-card class. At most one is open at a time. */
export interface UsbHost extends UsbBulkPipe {
  isSupported(): boolean;
  listDevices(): Promise<UsbReaderDevice[]>;
  /** Shows the system's permission dialog. It does not wait for the answer. */
  requestPermission(deviceId: number): Promise<void>;
  /** Claims the CCID interface, and returns the device's raw descriptors. */
  openDevice(deviceId: number): Promise<Uint8Array>;
  closeDevice(): Promise<void>;
}
