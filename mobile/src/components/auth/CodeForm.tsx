import { CODE_LENGTH, isEmailAddress } from '@tern/protocol';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useCodeResend } from '@/hooks/auth/useCodeResend';
import { formatDuration } from '@/i18n/timeFormatter';

import { AuthHeading } from './AuthHeading';

interface CodeFormProps {
  address: string;
  signUpStep?: number;
  submission: { error: Error | null; isPending: boolean; reset: () => void };
  onSubmit: (code: string) => void;
}

/** The left-to-right isolate keeps the groups of digits in order inside right-to-left text. */
function formatPhoneNumber(phoneNumber: string): string {
  return `\u2066${formatIncompletePhoneNumber(phoneNumber)}\u2069`;
}

/** Asks for the code that was sent to `address`, and submits it with its last digit. */
export function CodeForm({ address, signUpStep, submission, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { remainingSeconds, resendCode } = useCodeResend(address);
  const errorText = useErrorText(submission.error);
  const isEmail = isEmailAddress(address);

  function changeCode(changedCode: string): void {
    if (submission.isPending || changedCode === code) {
      return;
    }
    setCode(changedCode);
    submission.reset();
    if (changedCode.length === CODE_LENGTH) {
      onSubmit(changedCode);
    }
  }

  return (
    <>
      <AuthHeading signUpStep={signUpStep} title={t(isEmail ? 'auth.code.emailTitle' : 'auth.code.phoneTitle')}>
        {`${t('auth.code.sentTo')}\n`}
        <Text weight="medium">{isEmail ? address : formatPhoneNumber(address)}</Text>
      </AuthHeading>
      <CodeInput label={t('auth.code.label')} value={code} onChange={changeCode} hasError={errorText !== undefined} />
      <InlineError text={errorText} />
      <Button
        label={t('common.continue')}
        isDisabled={code.length < CODE_LENGTH}
        isBusy={submission.isPending}
        onPress={() => onSubmit(code)}
        className="mt-7"
      />
      {remainingSeconds > 0 ? (
        <Text variant="preview" color="text-secondary" className="mt-5 text-center">
          {t('auth.code.resendIn', { time: formatDuration(remainingSeconds) })}
        </Text>
      ) : (
        <TextButton
          label={t('auth.code.resend')}
          variant="preview"
          onPress={() => {
            changeCode('');
            resendCode();
          }}
          className="mt-2 self-center"
        />
      )}
    </>
  );
}
