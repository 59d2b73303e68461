import { skipToken, useQuery } from '@tanstack/react-query';
import type { Contact } from '@tern/protocol';
import { xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';

import { buildContactItems, FRIENDS_SECTION_ID, type ContactItem } from './buildContactItems';
import { useCategories } from './useCategories';

// Device-local state. The query cache stores it in SQLite and restores it before the first render.
const COLLAPSED_IDS_QUERY_KEY = ['collapsedContactSections'];

interface ContactItems {
  items: ContactItem[];
  toggleSection: (sectionId: string) => void;
}

export function useContactItems(contacts: Contact[]): ContactItems {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const { data: categories } = useCategories();
  const { data: collapsedIds } = useQuery<string[]>({ queryKey: COLLAPSED_IDS_QUERY_KEY, queryFn: skipToken });

  const items = useMemo(() => {
    const sections = [{ id: FRIENDS_SECTION_ID, name: t('contacts.friends') }, ...(categories ?? [])];
    return buildContactItems(sections, contacts, collapsedIds ?? []);
  }, [categories, collapsedIds, contacts, t]);

  function toggleSection(sectionId: string): void {
    queryClient.setQueryData<string[]>(COLLAPSED_IDS_QUERY_KEY, (currentIds = []) => xor(currentIds, [sectionId]));
  }
  return { items, toggleSection };
}
