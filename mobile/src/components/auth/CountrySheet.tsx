import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { NoResults } from '@/components/ui/NoResults';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppLanguage } from '@/i18n/LanguageContext';
import { listCountries, type Country } from '@/utils/countries';
import { matchesQuery } from '@/utils/text';

interface CountrySheetProps {
  onSelect: (code: Country['code']) => void;
  onClose: () => void;
}

export function CountrySheet({ onSelect, onClose }: CountrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const countries = useMemo(() => listCountries(language), [language]);
  const [query, setQuery] = useState('');
  const matches = countries.filter(({ name, callingCode }) => matchesQuery(`${name} ${callingCode}`, query));

  return (
    <Sheet title={t('auth.country.title')} onClose={onClose}>
      <View className="px-4 pb-1">
        <SearchField label={t('auth.country.search')} value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={<NoResults query={query} />}
        renderItem={({ item: country }) => (
          <ListRow
            leading={
              <Text aria-hidden variant="headline">
                {country.flag}
              </Text>
            }
            title={country.name}
            trailing={
              <Text color="text-secondary" writingDirection="ltr">
                {country.callingCode}
              </Text>
            }
            onPress={() => {
              onSelect(country.code);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
