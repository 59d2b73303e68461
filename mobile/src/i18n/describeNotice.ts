import type { GroupNotice } from '@tern/protocol';
import type { TFunction } from 'i18next';

const MAX_LISTED_NAME_COUNT = 3;

interface NoticeContext {
  actorId: string;
  ownUserId: string;
  getName: (userId: string) => string;
}

/** The users other than the actor whose names appear in the notice's text. */
export function getNamedUserIds(notice: GroupNotice): string[] {
  return 'userIds' in notice ? notice.userIds.slice(0, MAX_LISTED_NAME_COUNT) : [];
}

/** `names` are the first of `totalCount` people. */
export function formatNameList(t: TFunction, names: string[], totalCount: number): string {
  const separator = t('groups.names.separator');
  if (totalCount > names.length) {
    return t('groups.names.more', { names: names.join(separator), count: totalCount - names.length });
  }
  const last = names.at(-1) ?? '';
  return names.length > 1 ? t('groups.names.pair', { first: names.slice(0, -1).join(separator), last }) : last;
}

export function describeNotice(
  t: TFunction,
  notice: GroupNotice,
  { actorId, ownUserId, getName }: NoticeContext,
): string {
  const variant = actorId === ownUserId ? 'byYou' : 'byOther';
  const actor = getName(actorId);
  if (notice.type === 'renamed') {
    return notice.name === ''
      ? t(`groups.notices.nameRemoved.${variant}`, { actor })
      : t(`groups.notices.renamed.${variant}`, { actor, name: notice.name });
  }
  if (!('userIds' in notice)) {
    return t(`groups.notices.${notice.type}.${variant}`, { actor });
  }
  if (notice.userIds.includes(ownUserId)) {
    return t(`groups.notices.${notice.type}.toYou`, { actor });
  }
  const names = formatNameList(t, getNamedUserIds(notice).map(getName), notice.userIds.length);
  return t(`groups.notices.${notice.type}.${variant}`, { actor, names });
}
