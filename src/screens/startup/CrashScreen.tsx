import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { RetryScreen } from './RetryScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <RetryScreen title="Something went wrong" onRetry={resetErrorBoundary} />;
}
