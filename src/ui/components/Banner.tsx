import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Notice } from '../dialogs/overlays';
import { CORNER_RADIUS, SPACING, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-octagon',
};

export function Banner({ tone, title, message, actions }: Notice): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette[`${tone}Surface`], borderColor: palette[tone] };
  return (
    <Row isWrapping role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={[styles.banner, colors]}>
      <Row gap="medium" style={styles.content}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <Column isFlexible>
          <AppText variant="strong">{title}</AppText>
          {message !== undefined && <AppText>{message}</AppText>}
        </Column>
      </Row>
      {actions && <ButtonRow isInline actions={actions} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
});
