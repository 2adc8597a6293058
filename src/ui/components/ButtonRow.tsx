import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../layout';
import { SPACING } from '../theme';
import { Button, type Action } from './Button';
import { Row } from './Stack';

type ButtonRowProps = {
  actions: readonly Action[];
  /** The row stands beside other content and takes only the width that it needs, except on a phone. */
  isInline?: boolean;
};

/** Buttons that share the width and wrap where it runs out. */
export function ButtonRow({ actions, isInline }: ButtonRowProps): ReactNode {
  const isFullWidth = useLayout().isCompact || !isInline;
  return (
    <Row isWrapping style={isFullWidth ? styles.fullWidth : styles.inline}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={isFullWidth && styles.growingButton} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  inline: { maxWidth: '100%' },
  growingButton: { flexGrow: 1, paddingHorizontal: SPACING.tiny },
});
