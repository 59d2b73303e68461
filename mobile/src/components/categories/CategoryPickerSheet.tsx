import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet, SHEET_FRAME_HEIGHT } from '@/components/ui/Sheet';
import { useCategories } from '@/hooks/contacts/useCategories';

const OPTION_HEIGHT = 60;
const FOOTER_HEIGHT = 82;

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
  const height = SHEET_FRAME_HEIGHT + options.length * OPTION_HEIGHT + FOOTER_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <Sheet title={t('contacts.categories.category')} height={height} onClose={onClose}>
      <BottomSheetScrollView>
        <View role="radiogroup">
          {options.map(({ id, name }) => (
            <OptionRow
              key={id}
              type="radio"
              isSelected={id === selectedId}
              title={name}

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
