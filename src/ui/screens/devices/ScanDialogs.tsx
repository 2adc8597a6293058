import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BluetoothBanner } from '../../components/BluetoothBanner';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { Dialog } from '../../dialogs/Dialog';
import { getUserMessage, hasErrorCode } from '../../errors';
import { useServices } from '../../hooks/useServices';

type ScanDialogProps = {
  title: string;
  isScanning: boolean;
  hint: string;
  /** Must have a stable identity, as must `closeScan`. */
  startScan: () => Promise<void>;
  closeScan: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** Scans while it is open and Bluetooth is on. */
function ScanDialog({ title, isScanning, hint, startScan, closeScan, onClose, children }: ScanDialogProps): ReactNode {
  const isBluetoothOn = useStore(useServices().gauges.store, (state) => state.bluetoothState === 'on');
  const [attempt, setAttempt] = useState<{ index: number; failureMessage?: string }>({ index: 0 });

  useEffect(() => {
    if (!isBluetoothOn) return;
    startScan().catch((error: unknown) => setAttempt({ index: attempt.index, failureMessage: getUserMessage(error) }));
    return closeScan;
  }, [isBluetoothOn, attempt.index, startScan, closeScan]);

  const repeatScan = (): void => setAttempt({ index: attempt.index + 1 });
  return (
    <Dialog
      title={title}
      isFullHeight
      onDismiss={onClose}
      actions={[
        { label: 'Scan again', isDisabled: isScanning || !isBluetoothOn, onPress: repeatScan },
        { label: 'Done', variant: 'primary', onPress: onClose },
      ]}
    >
      <BluetoothBanner />
      {attempt.failureMessage !== undefined && <Banner tone="danger" title={attempt.failureMessage} />}
      <AppText color="mutedText">{hint}</AppText>
      {children}
      {isScanning && <Spinner label="Scanning…" />}
    </Dialog>
  );
}

export function GaugeScanDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { gauges } = useServices();
  const scanState = useStore(gauges.store, (state) => state.scanState);
  const scanResults = useStore(gauges.store, (state) => state.scanResults);
  const freeSlot = useStore(gauges.store, (state) => state.slots.indexOf(null) + 1);

  /** The banner already says that the slots are full. */
  function ignoreSlotsFull(error: unknown): void {
    if (!hasErrorCode(error, 'slotsFull')) throw error;
  }

  return (
    <ScanDialog
      title="Nearby gauges"
      hint={freeSlot ? `Tap a gauge to put it in slot ${freeSlot}.` : 'Forget a gauge to make room for another.'}
      isScanning={scanState === 'scanning'}
      startScan={gauges.scanGauges}
      closeScan={gauges.closeScan}
      onClose={onClose}
    >
      {!freeSlot && <Banner tone="warning" title="All 5 slots in use" />}
      {scanResults.map(({ gauge, rssiDbm }) => (
        <Button
          key={gauge.id}
          icon="gauge"
          label={`${gauge.serial} · ${gauge.modelName} · ${rssiDbm} dBm`}
          onPress={() => gauges.assignGauge(gauge).catch(ignoreSlotsFull)}
        />
      ))}
      {scanState === 'finished' && scanResults.length === 0 && (
        <Banner
          tone="info"
          title="No further gauge found"
          message="Switch the gauge on, bring it closer and scan again."
        />
      )}
    </ScanDialog>
  );
}

export function PrinterScanDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { printing } = useServices();
  const { scanState, scanResults } = useStore(printing.store);
  return (
    <ScanDialog
      title="Nearby printers"
      hint="Tap your printer, then try Test print."
      isScanning={scanState === 'scanning'}
      startScan={printing.scanPrinters}
      closeScan={printing.closeScan}
      onClose={onClose}
    >
      {scanResults.map((printer) => (
        <Button
          key={printer.id}
          icon="printer"
          label={printer.name}
          onPress={() => printing.selectPrinter(printer).then(onClose)}
        />
      ))}
      {scanState === 'finished' && scanResults.length === 0 && (
        <Banner tone="info" title="No printer found" message="Switch the printer on, bring it closer and scan again." />
      )}
    </ScanDialog>
  );
}
