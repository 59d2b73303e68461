import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MomentSkeleton } from '@/components/moments/MomentSkeleton';
import { MomentThread } from '@/components/moments/MomentThread';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useMoment } from '@/hooks/moments/useMoment';
import type { ScreenProps } from '@/navigation/routes';

export function MomentDetailScreen({ navigation, route }: ScreenProps<'MomentDetail'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { momentId, isCommenting = false } = route.params;
  const query = useMoment(momentId);
  const moment = query.data;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Screen header={<Header title={t('moments.detail.title')} />} hasBottomInset={!moment}>
        {moment && <MomentThread key={momentId} moment={moment} isCommenting={isCommenting} />}
        {moment === undefined && <QueryFallback query={query} skeleton={<MomentSkeleton postCount={1} />} />}
        {moment === null && (
          <EmptyState
            icon="hide-image"
            title={t('moments.detail.unavailableTitle')}
            description={t('moments.detail.unavailableDescription')}
            action={{ label: t('common.close'), variant: 'secondary', onPress: () => navigation.goBack() }}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
