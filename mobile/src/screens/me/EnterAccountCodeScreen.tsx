import type { ReactNode } from 'react';

import { CodeForm } from '@/components/auth/CodeForm';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccountCodeSubmission } from '@/hooks/account/useAccountActions';
import type { ScreenProps } from '@/navigation/routes';

export function EnterAccountCodeScreen({ route }: ScreenProps<'EnterAccountCode'>): ReactNode {
  const { intent } = route.params;
  const submission = useAccountCodeSubmission(intent);
  return (
    <Screen header={<Header />}>
      <FormScrollView className="max-w-form p-6">
        <CodeForm address={intent.address} submission={submission} onSubmit={(code) => submission.mutate(code)} />
      </FormScrollView>
    </Screen>
  );
}
