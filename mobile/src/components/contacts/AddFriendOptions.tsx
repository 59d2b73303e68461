import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardNote } from '@/components/ui/CardNote';
import { CardRow } from '@/components/ui/CardRow';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { useAccount } from '@/hooks/account/useAccount';
import { useCopyNumericId } from '@/hooks/account/useCopyNumericId';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

/** The other ways to find a friend, or to be found. */
export function AddFriendOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: account } = useAccount();
  const copyNumericId = useCopyNumericId();

  return (
    <FormScrollView className="pb-4 pt-1">
      <Card>
        <CardRow
          icon="qr-code-scanner"
          label={t('contacts.qr.scanTitle')}
          onPress={() => navigation.navigate('ScanQr')}
        />
        <CardRow
          icon="contact-phone"
          tileColor="tile-green"
          label={t('contacts.phoneBook.title')}
          onPress={() => navigation.navigate('PhoneBook')}
        />
      </Card>
      <Card>
        <CardRow
          icon="qr-code"
          tileColor="tile-indigo"
          label={t('contacts.qr.myCode')}
          onPress={() => navigation.navigate('MyQrCode')}
        />
        {account && (
          <CardRow
            icon="badge"
            tileColor="tile-teal"
            label={t('contacts.search.myId', { numericId: account.numericId })}
            trailing={<Icon name="content-copy" size={20} />}
            onPress={() => copyNumericId(account.numericId)}
          />
        )}
      </Card>
      <CardNote>{t('contacts.search.hint')}</CardNote>
    </FormScrollView>
  );
}
