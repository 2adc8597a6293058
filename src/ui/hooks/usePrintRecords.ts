import { formatCount } from '../../formatting/labels';
import { PrintFailedError } from '../../services/printing/printErrors';
import { useOverlays } from '../dialogs/overlays';
import { getUserMessage } from '../errors';
import { useAppNavigation } from '../routes';
import { useServices } from './useServices';

/** Returns a function that prints slips and reports the result as a notice, on whichever screen is open by then. */
export function usePrintRecords(): (measurementIds: readonly string[], savedMessage?: string) => Promise<void> {
  const { printing } = useServices();
  const overlays = useOverlays();
  const navigation = useAppNavigation();

  return async function printRecords(measurementIds: readonly string[], savedMessage?: string): Promise<void> {
    overlays.showNotice(null);
    try {
      const slipCount = await printing.printRecords(measurementIds);
      overlays.showNotice({
        tone: 'success',
        title: `${formatCount(slipCount, 'slip')} sent to the printer`,
        message: savedMessage,
      });
    } catch (error) {
      const unsentIds = measurementIds.slice(error instanceof PrintFailedError ? error.sentCount : 0);
      overlays.showNotice({
        tone: 'danger',
        title: 'Print failed — retry from record',
        message: [savedMessage, getUserMessage(error)].filter(Boolean).join('. '),
        actions: [
          { label: 'Retry', onPress: () => printRecords(unsentIds) },
          { label: 'Open Devices', onPress: () => navigation.navigate('Devices') },
        ],
      });
    }
  };
}
