import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';

export function Spinner({ label }: { label: string }): ReactNode {
  return (
    <Row gap="medium" role="status">
      <ActivityIndicator aria-hidden color={usePalette().info} />
      <AppText>{label}</AppText>
    </Row>
  );
}
