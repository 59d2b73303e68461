import type { Category, Contact } from '@tern/protocol';
import { groupBy } from 'es-toolkit';

export const FRIENDS_SECTION_ID = 'friends';

export type ContactItem =
  | { type: 'section'; id: string; name: string; contactCount: number; isExpanded: boolean }
  | { type: 'contact'; id: string; contact: Contact };

/** Returns each section's header, followed by its contacts unless it is collapsed. */
export function buildContactItems(sections: Category[], contacts: Contact[], collapsedIds: string[]): ContactItem[] {
  // Contacts and categories load separately, so a contact can briefly refer to a category that is not listed.
  const sectionIds = new Set(sections.map((section) => section.id));
  const contactsBySectionId = groupBy(contacts, ({ categoryId }) =>
    categoryId && sectionIds.has(categoryId) ? categoryId : FRIENDS_SECTION_ID,
  );

  return sections.flatMap(({ id, name }): ContactItem[] => {
    const members = contactsBySectionId[id] ?? [];
    const isExpanded = !collapsedIds.includes(id);
    const rows = members.map((contact): ContactItem => ({ type: 'contact', id: contact.user.id, contact }));
    return [{ type: 'section', id, name, contactCount: members.length, isExpanded }, ...(isExpanded ? rows : [])];
  });
}
