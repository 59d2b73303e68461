import { normalizeLanguageTag } from '@tern/protocol';
import { and, between, eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/connectDatabase';
import { users } from '../../database/schema/accounts';
import { memberships } from '../../database/schema/conversations';
import { messages } from '../../database/schema/messages';
import { translations } from '../../database/schema/translations';
import { isMessageVisible } from '../conversations/conversationAccess';

// Both functions require a transaction that holds `lockConversation`, which a translation in flight waits for.

/** For a recall or an edit. */
export async function deleteMessageTranslations(
  transaction: Database,
  { conversationId, seq }: { conversationId: string; seq: number },
): Promise<void> {
  await transaction
    .delete(translations)
    .where(and(eq(translations.conversationId, conversationId), eq(translations.seq, seq)));
}

interface SeqRange {
  conversationId: string;
  firstSeq: number;
  lastSeq: number;
}

/** For messages that one member has just deleted. A translation stays while another member sees it in their language. */
export async function deleteUnusedTranslations(
  transaction: Database,
  { conversationId, firstSeq, lastSeq }: SeqRange,
): Promise<void> {
  const members = await transaction
    .select({ id: users.id, preferredLanguage: users.preferredLanguage })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.conversationId, conversationId));
  const languagesByUserId = Object.fromEntries(
    members.map(({ id, preferredLanguage }) => [id, normalizeLanguageTag(preferredLanguage)]),
  );

  const hasNoReader = sql`not exists (
    select from ${memberships} join ${messages} on ${isMessageVisible}
    where ${memberships.conversationId} = ${conversationId}
      and ${messages.seq} = ${translations.seq}
      and ${JSON.stringify(languagesByUserId)}::jsonb ->> ${memberships.userId}::text = ${translations.targetLanguage}
  )`;
  await transaction
    .delete(translations)
    .where(
      and(eq(translations.conversationId, conversationId), between(translations.seq, firstSeq, lastSeq), hasNoReader),
    );
}
