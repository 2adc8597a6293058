import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../formatting/labels';
import { useOverlays } from '../dialogs/overlays';
import { useServices } from '../hooks/useServices';
import { SPACING } from '../theme';
import { Banner } from './Banner';
import { Column } from './Stack';

const SUCCESS_NOTICE_DURATION_MS = 10_000;

/** Print progress and the result of the last action. A failure stays until the user dismisses it. */
export function NoticeBar(): ReactNode {
  const overlays = useOverlays();
  const { printing } = useServices();
  const notice = useStore(overlays.store, (state) => state.notice);
  const pendingSlipCount = useStore(printing.store, (state) => state.pendingSlipCount);

  useEffect(() => {
    if (notice?.tone !== 'success') return;
    const timer = setTimeout(() => overlays.showNotice(null), SUCCESS_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, overlays]);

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
          actions={[{ label: 'Cancel printing', onPress: () => printing.cancelPrinting() }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small } });
