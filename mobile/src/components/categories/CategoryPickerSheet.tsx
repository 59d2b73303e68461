import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCategories } from '@/hooks/contacts/useCategories';

interface CategoryPickerSheetProps {
  /** Null is the default Friends section. */
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
  onRequestCreate: () => void;
  onClose: () => void;
}

export function CategoryPickerSheet({
  selectedId,
  onSelect,
  onRequestCreate,
  onClose,
}: CategoryPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const options = [{ id: null, name: t('contacts.friends') }, ...categories];

  return (
    <Sheet title={t('contacts.categories.category')} height="50%" onClose={onClose}>
      <BottomSheetScrollView>
        <View role="radiogroup">
          {options.map(({ id, name }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === selectedId}
              title={name}
              trailing={id === selectedId && <Icon name="check" color="link" />}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
        <Button
          label={t('contacts.categories.create')}
          icon="add"
          variant="secondary"
          onPress={onRequestCreate}
          className="m-4"
        />
      </BottomSheetScrollView>
    </Sheet>
  );
}
