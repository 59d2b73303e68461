import { hasErrorCode } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { FormScreen } from '@/components/auth/FormScreen';
import { Button } from '@/components/ui/Button';
import { useCodeSubmission } from '@/hooks/auth/useCodeSubmission';
import type { ScreenProps } from '@/navigation/routes';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactNode {
  const { t } = useTranslation();
  const { intent } = route.params;
  const { address } = intent;
  const submission = useCodeSubmission();

  return (
    <FormScreen>
      <CodeForm
        address={address}
        signUpStep={intent.type === 'signUp' ? 2 : undefined}
        submission={submission}
        onSubmit={(code) => submission.mutate({ intent, code })}
      />
      {submission.isError && hasErrorCode(submission.error, 'address_taken') && (
        <Button
          label={t('auth.code.signInInstead')}
          variant="secondary"
          onPress={() => submission.mutate({ intent: { type: 'signIn', address }, code: submission.variables.code })}
          className="mt-5"
        />
      )}
    </FormScreen>
  );
}
