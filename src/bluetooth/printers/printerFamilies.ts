type PrinterFamily = { service: string; write: string; notify: string };

/** In order of preference: a printer may expose several. The notify characteristic is optional. */
export const PRINTER_FAMILIES: readonly PrinterFamily[] = [
  { service: '18f0', write: '2af1', notify: '2af0' },
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    write: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notify: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    notify: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  { service: 'ff00', write: 'ff02', notify: 'ff01' },
  { service: 'ffe0', write: 'ffe1', notify: 'ffe1' },
  { service: 'fff0', write: 'fff2', notify: 'fff1' },
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
];
