import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import type { Action } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Panel } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { useOverlays } from '../../dialogs/overlays';
import { useServices } from '../../hooks/useServices';
import { PrinterScanDialog } from './ScanDialogs';

export function PrinterPanel(): ReactNode {
  const { printing, settings } = useServices();
  const overlays = useOverlays();
  const printer = useStore(printing.store, (state) => state.printer);
  const paperWidthMm = useStore(settings.store, (state) => state.settings.paperWidthMm);

  async function printTestSlip(): Promise<void> {
    await printing.printTestSlip();
    overlays.showNotice({ tone: 'success', title: 'Test slip sent to the printer' });
  }

  const actions: Action[] = [
    {
      label: 'Find printer',
      onPress: () => overlays.showDialog((closeDialog) => <PrinterScanDialog onClose={closeDialog} />),
    },
  ];
  if (printer) actions.push({ label: 'Test print', icon: 'printer', onPress: printTestSlip });

  return (
    <Panel isGrowing title="Printer" aria-label="Printer">
      <Column gap="tiny" isGrowing>
        <AppText variant="title" color={printer ? 'text' : 'mutedText'}>
          {printer?.name ?? 'No printer'}
        </AppText>
        <AppText color="mutedText">
          {printer
            ? `${paperWidthMm} mm paper, as chosen in Settings`
            : 'Switch the printer on, then tap Find printer.'}
        </AppText>
      </Column>
      <ButtonRow actions={actions} />
    </Panel>
  );
}
