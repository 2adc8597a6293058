import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../formatting/labels';
import { useOverlays } from '../dialogs/overlays';
import { useDialogs } from '../dialogs/useDialogs';
import { useServices } from '../hooks/useServices';
import { SPACING } from '../theme';
import { Banner } from './Banner';
import { Column } from './Stack';

const SUCCESS_NOTICE_DURATION_MS = 10_000;

/** Print progress and the result of the last action. A failure stays until the user dismisses it. */
export function NoticeBar(): ReactNode {
  const overlays = useOverlays();
  const dialogs = useDialogs();
  const { printing } = useServices();
  const notice = useStore(overlays.store, (state) => state.notice);
  const pendingSlipCount = useStore(printing.store, (state) => state.pendingSlipCount);

  useEffect(() => {
    if (notice?.tone !== 'success') return;
    const timer = setTimeout(() => overlays.showNotice(null), SUCCESS_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, overlays]);

  // The second tap of a double tap on "Save & print" lands on this action.
  async function cancelPrinting(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Cancel printing?',
      message: 'The remaining slips will not be printed. Their records stay saved.',
      confirmLabel: 'Cancel printing',
      cancelLabel: 'Keep printing',
    });
    if (isConfirmed) printing.cancelPrinting();
  }

  if (!notice && pendingSlipCount === 0) return null;
  const dismissAction = { label: 'Dismiss', onPress: () => overlays.showNotice(null) };
  return (
    <Column gap="small" style={styles.bar}>
      {notice && (
        <Banner
          {...notice}
          actions={notice.tone === 'success' ? undefined : [...(notice.actions ?? []), dismissAction]}
        />
      )}
      {pendingSlipCount > 0 && (
        <Banner
          tone="info"
          title={`Printing ${formatCount(pendingSlipCount, 'slip')}…`}
          actions={[{ label: 'Cancel printing', onPress: cancelPrinting }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small } });
