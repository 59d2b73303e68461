import type { Contact, Conversation, SearchHit } from '@tern/protocol';

const COLLAPSED_ROW_COUNT = 4;

export type SectionName = 'contacts' | 'chats' | 'messages' | 'files';

export type ResultItem =
  | { type: 'contact'; key: string; contact: Contact }
  | { type: 'chat'; key: string; conversation: Conversation }
  | { type: 'message' | 'file'; key: string; hit: SearchHit };

export interface ResultSection {
  name: SectionName;
  results: ResultItem[];
  /** Set while the server has further results. */
  loadMoreResults?: () => void;
}

export type SearchItem = ResultItem | { type: 'heading' | 'more'; key: string; section: ResultSection };

/** Shows a few rows of each section so that later ones stay within reach. The last section is always expanded. */
export function buildSearchItems(sections: ResultSection[], expandedNames: SectionName[]): SearchItem[] {
  return sections.flatMap((section) => {
    const { name, results, loadMoreResults } = section;
    const isExpanded = section === sections.at(-1) || expandedNames.includes(name);
    const shownResults = isExpanded ? results : results.slice(0, COLLAPSED_ROW_COUNT);
    const items: SearchItem[] = [{ type: 'heading', key: `heading:${name}`, section }, ...shownResults];
    if (loadMoreResults || shownResults.length < results.length) {
      items.push({ type: 'more', key: `more:${name}`, section });
    }
    return items;
  });
}
