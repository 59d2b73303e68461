import { range } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

const SIGN_UP_STEP_COUNT = 3;

interface AuthHeadingProps extends PropsWithChildren {
  /** From 1. Shows the progress through sign-up. */
  signUpStep?: number;
  title: string;
}

/** `children` are the description under the title. */
export function AuthHeading({ signUpStep, title, children }: AuthHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mb-6">
      {signUpStep !== undefined && (
        <View
          accessible
          role="img"
          aria-label={t('auth.step', { step: signUpStep, stepCount: SIGN_UP_STEP_COUNT })}
          className="mb-7 flex-row gap-1.5"
        >
          {range(SIGN_UP_STEP_COUNT).map((index) => (
            <View key={index} aria-hidden className="flex-1">
              <ProgressBar progress={index < signUpStep ? 1 : 0} />
            </View>
          ))}
        </View>
      )}
      <Text role="heading" variant="headline" weight="bold">
        {title}
      </Text>
      <Text color="text-secondary" className="mt-2">
        {children}
      </Text>
    </View>
  );
}
