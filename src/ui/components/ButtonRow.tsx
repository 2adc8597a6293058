import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './Button';
import { Row } from './Stack';

/** Buttons that share the width and wrap where it runs out. */
export function ButtonRow({ actions }: { actions: readonly Action[] }): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' }, button: { flexGrow: 1 } });
