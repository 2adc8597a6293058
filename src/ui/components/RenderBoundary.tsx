import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from './EmptyState';

/** Confines a rendering error to `children`. A test runs in the services, so it continues regardless. */
export function RenderBoundary({ subject, children }: { subject: string; children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          icon="alert"
          title={`${subject} cannot be shown`}
          message="Nothing is lost, and a running test is still being recorded."
          action={{ label: 'Show again', onPress: resetErrorBoundary }}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
