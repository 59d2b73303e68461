import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscoverableSwitch } from '@/components/phoneBook/DiscoverableSwitch';
import { PhoneBookResults } from '@/components/phoneBook/PhoneBookResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PermissionDenied } from '@/components/ui/PermissionDenied';
import { Screen } from '@/components/ui/Screen';
import { useAddressBookAccess } from '@/hooks/contacts/useAddressBookAccess';

export function PhoneBookScreen(): ReactNode {
  const { t } = useTranslation();
  const { access, requestAccess } = useAddressBookAccess();
  const description = t('contacts.phoneBook.explanation');

  return (
    <Screen header={<Header title={t('contacts.phoneBook.title')} />}>
      <View className="flex-1">
        {access === 'undetermined' && (
          <EmptyState
            icon="contact-phone"
            title={t('contacts.phoneBook.introTitle')}
            description={description}
            action={{ label: t('common.continue'), onPress: requestAccess }}
          />
        )}
        {access === 'denied' && (
          <PermissionDenied
            icon="contact-phone"
            title={t('contacts.phoneBook.deniedTitle')}
            description={description}
          />
        )}
        {(access === 'granted' || access === 'limited') && <PhoneBookResults access={access} />}
      </View>
      <DiscoverableSwitch />
    </Screen>
  );
}
