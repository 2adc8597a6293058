import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Column } from '../components/Stack';

export function StartupScreen({ failureMessage }: { failureMessage?: string }): ReactNode {
  return (
    <Column isFlexible role="main">
      {failureMessage === undefined ? (
        <EmptyState icon="gauge" title="Starting…" message="Opening the records on this tablet." />
      ) : (
        <EmptyState icon="database-alert" title="The records cannot be opened" message={failureMessage} />
      )}
    </Column>
  );
}
