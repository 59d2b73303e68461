import type { Category, MomentVisibility } from '@tern/protocol';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useCategories } from '@/hooks/contacts/useCategories';
import { useContacts } from '@/hooks/contacts/useContacts';
import type { MomentDraftForm } from '@/hooks/moments/useMomentDraft';

import { VISIBILITY_ICONS } from './visibilityIcons';

interface FormProps {
  form: MomentDraftForm;
}

function VisibilityOption({ form, visibility }: FormProps & { visibility: MomentVisibility }): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = VISIBILITY_ICONS[visibility];
  const isSelected = form.draft.visibility === visibility;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={form.status !== 'editing'}
      onPress={() => form.updateDraft({ visibility })}
      className="pe-1 active:bg-input-background"
    >
      <CardRow
        icon={icon}
        tileColor={color}
        label={t(`moments.visibility.${visibility}`)}
        trailing={<SelectionMark type="radio" isSelected={isSelected} />}
      />
    </Pressable>
  );
}

function CategoryChip({ form, category: { id, name } }: FormProps & { category: Category }): ReactNode {
  const { t } = useTranslation();
  const { data: contacts = [] } = useContacts();
  const memberCount = contacts.filter(({ categoryId }) => categoryId === id).length;
  const isSelected = form.draft.categoryIds.includes(id);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      disabled={form.status !== 'editing'}
      onPress={() => form.updateDraft({ categoryIds: xor(form.draft.categoryIds, [id]) })}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={`min-h-[34px] flex-row items-center gap-1 rounded-full pe-3.5 ${isSelected ? 'bg-primary ps-2.5' : 'bg-input-background ps-3.5'}`}
      >
        {isSelected && <Icon name="check" size={18} color="white" />}
        <Text variant="preview" weight="medium" color={isSelected ? 'white' : 'text-primary'} className="shrink">
          {t('moments.visibility.category', { name, memberCount })}
        </Text>
      </View>
    </Pressable>
  );
}

function CategoryChoices({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: categories = [] } = useCategories();
  return (
    <View className="items-start py-1.5 pe-4 ps-[60px]">
      <View className="w-full flex-row flex-wrap gap-x-2">
        {categories.map((category) => (
          <CategoryChip key={category.id} form={form} category={category} />
        ))}
      </View>
      {form.isCategoryMissing && (
        <Text variant="subtitle" color="text-secondary" className="py-1">
          {t(categories.length > 0 ? 'moments.visibility.chooseCategory' : 'moments.visibility.noCategories')}
        </Text>
      )}
      {categories.length === 0 && (
        <TextButton
          label={t('moments.visibility.manageCategories')}
          variant="preview"
          onPress={() => navigation.navigate('ManageCategories')}
        />
      )}
    </View>
  );
}

export function VisibilityCard({ form }: FormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('moments.visibility.title')}>
      <VisibilityOption form={form} visibility="friends" />
      <VisibilityOption form={form} visibility="categories" />
      {form.draft.visibility === 'categories' && <CategoryChoices form={form} />}
      <VisibilityOption form={form} visibility="self" />
    </Card>
  );
}
