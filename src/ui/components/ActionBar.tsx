import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDialogs } from '../dialogs/useDialogs';
import { useLayout } from '../layout';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Row } from './Stack';

export type ActionBarProps = {
  primaryAction: Action;
  /** Most used first: those that do not fit move behind "More". */
  secondaryActions?: readonly Action[];
  status?: string;
};

const PRIMARY_BUTTON_WIDTH = 220;
const AVERAGE_BUTTON_WIDTH = 170;

/** The row at the bottom of a screen. The primary action is always last, at the bottom right. */
export function ActionBar({ primaryAction, secondaryActions = [], status }: ActionBarProps): ReactNode {
  const { width, isCompact, isLarge } = useLayout();
  const { fontScale } = useWindowDimensions();
  const dialogs = useDialogs();
  const fittingCount = Math.max(2, Math.floor((width / fontScale - PRIMARY_BUTTON_WIDTH) / AVERAGE_BUTTON_WIDTH));
  const moreAction: Action = {
    label: 'More',
    icon: 'dots-horizontal',
    onPress: () => dialogs.showMenu('More', secondaryActions.slice(fittingCount - 1)),
  };
  const visibleActions =
    secondaryActions.length > fittingCount
      ? [...secondaryActions.slice(0, fittingCount - 1), moreAction]
      : [...secondaryActions];
  return (
    <Row isWrapping style={styles.bar}>
      {status !== undefined && (
        <AppText color="mutedText" style={isCompact ? styles.compactStatus : styles.status}>
          {status}
        </AppText>
      )}
      {visibleActions.reverse().map((action) => (
        <Button key={action.label} {...action} icon={isLarge ? action.icon : undefined} />
      ))}
      <Button variant="primary" {...primaryAction} style={isCompact ? styles.compactPrimary : styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
  status: { flexGrow: 1, flexBasis: 90 },
  compactStatus: { width: '100%' },
  primary: { minWidth: PRIMARY_BUTTON_WIDTH },
  compactPrimary: { flexGrow: 1 },
});
