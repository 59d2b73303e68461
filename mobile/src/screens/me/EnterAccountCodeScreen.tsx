import type { ReactNode } from 'react';

import { CodeForm } from '@/components/auth/CodeForm';
import { FormScreen } from '@/components/auth/FormScreen';
import { useAccountCodeSubmission } from '@/hooks/account/useAccountActions';
import type { ScreenProps } from '@/navigation/routes';

export function EnterAccountCodeScreen({ route }: ScreenProps<'EnterAccountCode'>): ReactNode {
  const { intent } = route.params;
  const submission = useAccountCodeSubmission(intent);
  return (
    <FormScreen>
      <CodeForm address={intent.address} submission={submission} onSubmit={(code) => submission.mutate(code)} />
    </FormScreen>
  );
}
