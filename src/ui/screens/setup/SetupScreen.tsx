import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MAX_RECORD_COUNT } from '../../../domain/limits';
import { validateSetup } from '../../../domain/setupValidation';
import { Banner } from '../../components/Banner';
import { BluetoothBanner } from '../../components/BluetoothBanner';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/Stack';
import { useDialogs } from '../../dialogs/useDialogs';
import { hasErrorCode } from '../../errors';
import { useConnectedGauges } from '../../hooks/useConnectedGauges';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../routes';
import { ParametersPanel } from './ParametersPanel';
import { PointsPanel } from './PointsPanel';
import { SitePanel } from './SitePanel';

const ADVICE = 'Pump, close the valve and let the pressure settle before Start';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactNode {
  const { setup, session, printing, records } = useServices();
  const dialogs = useDialogs();
  const draft = useStore(setup.store, (state) => state.draft);
  const isDraftEdited = useStore(setup.store, (state) => state.isDraftEdited);
  const hasPrinter = useStore(printing.store, (state) => state.printer !== null);
  const connectedGauges = useConnectedGauges();
  const today = useToday();
  const validation = validateSetup(draft, connectedGauges, today);
  const devicesActions = [{ label: 'Open Devices', onPress: () => navigation.navigate('Devices') }];

  async function startTest(): Promise<void> {
    try {
      await session.startSession();
    } catch (error) {
      if (!hasErrorCode(error, 'storageFull')) throw error;
      const isConfirmed = await dialogs.requestConfirmation({
        title: error.userMessage,
        message: `${records.store.getState().recordCount} of ${MAX_RECORD_COUNT} records are stored, and each selected gauge adds one. "Archive and delete" in Records keeps the old ones in a file. This setup is kept.`,
        confirmLabel: 'Open Records',
        isDestructive: false,
      });
      if (isConfirmed) navigation.navigate('Records', { isFreeingStorage: true });
    }
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this setup?',
      message: 'The site name, meter numbers, labels and values typed here will be lost.',
      confirmLabel: 'Discard',
    });
    if (!isConfirmed) return;
    setup.discardDraft();
    navigation.goBack();
  }

  function getStatusText(): string {
    if (validation.setup) return ADVICE;
    if (draft.site.trim() === '') return 'Start needs a site name';
    return validation.errors.points ? 'Start needs a selected gauge' : 'Correct the marked fields before Start';
  }

  return (
    <Screen
      title="New measurement"
      status={getStatusText()}
      primaryAction={{ label: 'Start', icon: 'play', isDisabled: !validation.setup, onPress: startTest }}
      secondaryActions={isDraftEdited ? [{ label: 'Discard', variant: 'danger', onPress: discardDraft }] : []}
    >
      <BluetoothBanner />
      {connectedGauges.length === 0 && (
        <Banner
          tone="danger"
          title="No gauge connected"
          message="Switch a gauge on, or add one in Devices."
          actions={devicesActions}
        />
      )}
      {!hasPrinter && (
        <Banner
          tone="info"
          title="No printer chosen"
          message="You can test and save now, and print later."
          actions={devicesActions}
        />
      )}
      {validation.warnings.length > 0 && (
        <Banner tone="warning" title="Check before you start" message={validation.warnings.join('\n')} />
      )}
      <SplitView
        startWeight={1.35}
        start={
          <>
            <SitePanel draft={draft} errors={validation.errors} isDraftEdited={isDraftEdited} />
            <ParametersPanel
              draft={draft}
              validateDraft={(changes) => validateSetup({ ...draft, ...changes }, connectedGauges, today)}
            />
          </>
        }
        end={<PointsPanel draft={draft} validation={validation} />}
      />
    </Screen>
  );
}
