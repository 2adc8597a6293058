import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

type EmptyStateProps = { icon: IconName; title: string; message: string; action?: Action };

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="medium" style={styles.container}>
      <Icon name={icon} color="mutedText" size={56} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.medium,
  },
  text: { textAlign: 'center' },
});
