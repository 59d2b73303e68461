import { CATEGORY_NAME_MAX_LENGTH } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog, type NameDialogProps } from '@/components/ui/NameDialog';

export function CategoryNameDialog(props: Omit<NameDialogProps, 'label' | 'maxLength'>): ReactNode {
  const { t } = useTranslation();

  // The default section's name depends on the app's language, so the server cannot check it.
  function validateName(name: string): string | undefined {
    const isDefaultName = name.toLowerCase() === t('contacts.friends').toLowerCase();
    return isDefaultName ? t('errors.codes.category_name_taken') : undefined;
  }
  return (
    <NameDialog
      {...props}
      label={t('contacts.categories.name')}
      maxLength={CATEGORY_NAME_MAX_LENGTH}
      validateName={validateName}
    />
  );
}
