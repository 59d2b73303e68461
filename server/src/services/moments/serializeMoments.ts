import type { Moment, MomentComment, UserProfile } from '@tern/protocol';
import { compact, groupBy, keyBy, uniq } from 'es-toolkit';

import { selectMomentPhotos } from './momentPhotos';
import { selectLikerIds, selectVisibleComments, type VisibleComment } from './selectMomentFeedback';
import type { Database } from '../../database/connectDatabase';
import type { MomentRow } from '../../database/schema/moments';
import { listProfiles } from '../users/listProfiles';

interface SerializationOptions {
  viewerId: string;
  /** Without limits, every visible liker and comment is included. */
  limits?: { likerCount: number; commentCount: number };
}

type GetProfile = (userId: string) => UserProfile;

async function loadProfiles(database: Database, userIds: string[]): Promise<GetProfile> {
  const profiles = keyBy(await listProfiles(database, uniq(userIds)), (profile) => profile.id);
  return (userId) => {
    const profile = profiles[userId];
    if (!profile) {
      throw new Error(`The profile of userId ${userId} was not loaded`);
    }
    return profile;
  };
}

function serializeComment(comment: VisibleComment, getProfile: GetProfile): MomentComment {
  return {
    id: comment.id,
    author: getProfile(comment.authorId),
    replyToUser: comment.replyToUserId ? getProfile(comment.replyToUserId) : null,
    text: comment.text,
    createdAt: comment.createdAt.getTime(),
  };
}

/** Completes posts that the viewer may see, in four statements however many there are. */
export async function serializeMoments(
  database: Database,
  rows: MomentRow[],
  { viewerId, limits }: SerializationOptions,
): Promise<Moment[]> {
  const momentIds = rows.map((row) => row.id);
  const [photosByMomentId, likerIdsByMomentId, comments] = await Promise.all([
    selectMomentPhotos(database, momentIds),
    selectLikerIds(database, { viewerId, momentIds }),
    selectVisibleComments(database, { viewerId, momentIds }, limits?.commentCount),
  ]);
  const commentsByMomentId = groupBy(comments, (comment) => comment.momentId);
  const getProfile = await loadProfiles(database, [
    ...rows.map((row) => row.authorId),
    ...[...likerIdsByMomentId.values()].flatMap((likerIds) => likerIds.slice(0, limits?.likerCount)),
    ...compact(comments.flatMap((comment) => [comment.authorId, comment.replyToUserId])),
  ]);

  return rows.map(({ id, authorId, text, visibility, categoryIds, createdAt }) => {
    const likerIds = likerIdsByMomentId.get(id) ?? [];
    const momentComments = commentsByMomentId[id] ?? [];
    return {
      id,
      author: getProfile(authorId),
      text,
      photos: photosByMomentId[id] ?? [],
      audience: authorId === viewerId ? { visibility, categoryIds } : null,
      createdAt: createdAt.getTime(),
      isLiked: likerIds.includes(viewerId),
      likeCount: likerIds.length,
      likers: likerIds.slice(0, limits?.likerCount).map(getProfile),
      commentCount: momentComments[0]?.totalCount ?? 0,
      comments: momentComments.map((comment) => serializeComment(comment, getProfile)),
    };
  });
}
