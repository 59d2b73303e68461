import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Contact } from '@tern/protocol';
import { useRef, type ReactNode } from 'react';

import type { ContactItem } from '@/hooks/contacts/buildContactItems';
import { useContactItems } from '@/hooks/contacts/useContactItems';

import { ContactRow } from './ContactRow';
import { ContactShortcuts } from './ContactShortcuts';
import { SectionHeader } from './SectionHeader';

export function ContactList({ contacts }: { contacts: Contact[] }): ReactNode {
  const { items, toggleSection } = useContactItems(contacts);
  const listRef = useRef<FlashListRef<ContactItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'contact' ? (
          <ContactRow user={item.contact.user} />
        ) : (
          <SectionHeader
            title={item.name}
            count={item.contactCount}
            isExpanded={item.isExpanded}
            onToggle={() => toggleSection(item.id)}
          />
        )
      }
      ListHeaderComponent={ContactShortcuts}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
