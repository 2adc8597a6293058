import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../domain/model';
import { VERDICT_LABELS } from '../../formatting/labels';
import type { LinkState } from '../../services/gauges/GaugeService';
import { CORNER_RADIUS, SPACING, usePalette, type ColorName, type TextVariant, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export type StatusProps = { icon: IconName; label: string; color?: ColorName; variant?: TextVariant };

/** A state as an icon and a word, never as a colour alone. */
export const Status = memo(function Status({
  icon,
  label,
  color = 'mutedText',
  variant = 'body',
}: StatusProps): ReactNode {
  return (
    <Row gap="tiny" style={styles.status}>
      <Icon name={icon} color={color} size={variant === 'title' ? 30 : 22} />
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Row>
  );
});

const LINK_STATUSES: Record<LinkState, StatusProps> = {
  connecting: { icon: 'bluetooth-settings', label: 'Connecting', color: 'mutedText' },
  connected: { icon: 'bluetooth-connect', label: 'Connected', color: 'success' },
  weak: { icon: 'signal-cellular-1', label: 'Weak', color: 'warning' },
  lost: { icon: 'bluetooth-off', label: 'Lost', color: 'danger' },
};

export function LinkStatus({ linkState }: { linkState: LinkState }): ReactNode {
  return <Status {...LINK_STATUSES[linkState]} />;
}

export const VERDICT_STATUSES: Record<Verdict, StatusProps & { color: Tone }> = {
  pass: { icon: 'check-circle', label: VERDICT_LABELS.pass, color: 'success' },
  fail: { icon: 'close-octagon', label: VERDICT_LABELS.fail, color: 'danger' },
  incomplete: { icon: 'alert', label: VERDICT_LABELS.incomplete, color: 'warning' },
};

export function Chip(props: StatusProps & { color: Tone }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: usePalette()[`${props.color}Surface`] }]}>
      <Status {...props} />
    </View>
  );
}

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactNode {
  return <Chip {...VERDICT_STATUSES[verdict]} variant="title" />;
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%' },
  chip: { minWidth: 116, alignItems: 'center', padding: SPACING.small, borderRadius: CORNER_RADIUS },
});
