import { containsTerms, getSearchTerms, toSearchText } from '@tern/protocol';
import { useMemo } from 'react';

import { useChatState } from '@/hooks/chats/useChatState';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useContacts } from '@/hooks/contacts/useContacts';
import { selectAllConversations } from '@/stores/chatSelectors';

import type { ResultSection } from './buildSearchItems';
import { useMessageSearch, type MessageSearch } from './useMessageSearch';

interface GlobalSearch {
  /** Only those that have results. */
  sections: ResultSection[];
  isLoading: boolean;
  isFromCache: boolean;
  failedSearch: MessageSearch | undefined;
}

/** Contacts and chats are all on the phone, so they need no request. */
function useNameSections(query: string): ResultSection[] {
  const { data: contacts } = useContacts();
  const conversations = useChatState(selectAllConversations);
  const getConversationTitle = useGetConversationTitle();

  return useMemo(() => {
    const terms = getSearchTerms(query);
    const matchingContacts = (contacts ?? []).filter(
      ({ user, nickname }) =>
        containsTerms(toSearchText(`${user.displayName} ${nickname ?? ''}`), terms) ||
        String(user.numericId) === terms.join(''),
    );
    const contactIds = new Set(matchingContacts.map((contact) => contact.user.id));
    const matchingConversations = conversations
      .filter(({ peer }) => !peer || !contactIds.has(peer.id))
      // A deleted chat stays findable while the user can write to it.
      .filter(({ canSend, isHidden, lastMessage }) => canSend || !isHidden || lastMessage !== null)
      .filter((conversation) => containsTerms(toSearchText(getConversationTitle(conversation)), terms));

    return [
      {
        name: 'contacts',
        results: matchingContacts.map((contact) => ({ type: 'contact', key: contact.user.id, contact })),
      },
      {
        name: 'chats',
        results: matchingConversations.map((conversation) => ({ type: 'chat', key: conversation.id, conversation })),
      },
    ];
  }, [contacts, conversations, getConversationTitle, query]);
}

function buildHitSection(type: 'message' | 'file', { hits, hasMoreHits, loadMoreHits }: MessageSearch): ResultSection {
  return {
    name: `${type}s`,
    results: hits.map((hit) => ({ type, key: `${type}:${hit.message.id}`, hit })),
    loadMoreResults: hasMoreHits ? loadMoreHits : undefined,
  };
}

export function useGlobalSearch(query: string): GlobalSearch {
  const nameSections = useNameSections(query);
  const messageSearch = useMessageSearch({ query, scope: 'messages' });
  const fileSearch = useMessageSearch({ query, scope: 'files' });
  const searches = [messageSearch, fileSearch];
  const sections = [...nameSections, buildHitSection('message', messageSearch), buildHitSection('file', fileSearch)];
  return {
    sections: sections.filter((section) => section.results.length > 0),
    isLoading: searches.some((search) => search.isLoading || search.isLoadingMore),
    isFromCache: searches.some((search) => search.isFromCache),
    failedSearch: searches.find((search) => search.error),
  };
}
