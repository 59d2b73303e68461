import type { ReactNode } from 'react';

import { useErrorText } from '@/hooks/app/useErrorText';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  /** For content that is not a list of rows. */
  skeleton?: ReactNode;
}

/** What a screen shows while its query has no data: a skeleton, or the error with Retry. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: QueryFallbackProps): ReactNode {
  const errorText = useErrorText(query.error);
  return errorText ? <ErrorState description={errorText} onRetry={() => void query.refetch()} /> : skeleton;
}
