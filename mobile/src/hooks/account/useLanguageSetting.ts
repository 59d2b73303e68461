import { useSession } from '@/context/SessionContext';
import { getSystemLanguage, type AppLanguage } from '@/i18n/appLanguages';
import { useAppLanguage } from '@/i18n/LanguageContext';
import { CONTACTS_QUERY_KEY } from '@/services/queries/queryKeys';

interface LanguageSetting {
  systemLanguage: AppLanguage;
  /** Null follows `systemLanguage`. */
  saveOverride: (override: AppLanguage | null) => void;
}

export function useLanguageSetting(): LanguageSetting {
  const { adapters, queryClient } = useSession();
  const { setLanguageOverride } = useAppLanguage();
  return {
    systemLanguage: getSystemLanguage(adapters.localization),
    saveOverride(override) {
      setLanguageOverride(override);
      // The order of the contacts depends on the language.
      void queryClient.invalidateQueries({ queryKey: CONTACTS_QUERY_KEY });
    },
  };
}
