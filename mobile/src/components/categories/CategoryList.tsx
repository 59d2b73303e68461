import type { Category } from '@tern/protocol';
import { countBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Card } from '@/components/ui/Card';
import { CardNote } from '@/components/ui/CardNote';
import { useCategoryDrag } from '@/hooks/contacts/useCategoryDrag';
import { useContacts } from '@/hooks/contacts/useContacts';
import { moveItem } from '@/utils/moveItem';

import { CategoryRow } from './CategoryRow';

const ROW_TEXT_HEIGHT = 40;
const ROW_PADDING = 22;

interface CategoryListProps {
  categories: Category[];
  onSelect: (categoryId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function CategoryList({ categories, onSelect, onMove }: CategoryListProps): ReactNode {
  const { t } = useTranslation();
  const { data: contacts = [] } = useContacts();
  const { drag, updateDrag, endDrag } = useCategoryDrag();
  const rowHeight = ROW_TEXT_HEIGHT * useWindowDimensions().fontScale + ROW_PADDING;
  const contactCounts = countBy(contacts, (contact) => String(contact.categoryId));
  // The rows keep their order in the view tree during a drag, because moving a view cancels its gesture.
  const displayedCategories = drag ? moveItem(categories, drag.fromIndex, drag.toIndex) : categories;

  function dropCategory(fromIndex: number, toIndex: number): void {
    endDrag();
    if (toIndex !== fromIndex) {
      onMove(fromIndex, toIndex);
    }
  }

  return (
    <ScrollView>
      <Card>
        <View style={{ height: categories.length * rowHeight }}>
          {categories.map((category, index) => (
            <CategoryRow
              key={category.id}
              name={category.name}
              contactCount={contactCounts[category.id] ?? 0}
              index={index}
              displayedIndex={displayedCategories.indexOf(category)}
              rowCount={categories.length}
              rowHeight={rowHeight}
              isDragged={drag?.fromIndex === index}
              onPress={() => onSelect(category.id)}
              onDrag={(toIndex) => updateDrag({ fromIndex: index, toIndex })}
              onDrop={(toIndex) => dropCategory(index, toIndex)}
            />
          ))}
        </View>
      </Card>
      <CardNote>{t('contacts.categories.note')}</CardNote>
    </ScrollView>
  );
}
