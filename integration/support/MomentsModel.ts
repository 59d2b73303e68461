import type { MomentAudience } from '@tern/protocol';

export interface ModelComment {
  id: string;
  authorId: string;
  replyToUserId?: string;
}

export interface ModelPost extends MomentAudience {
  id: string;
  authorId: string;
  photoId: string;
  isDeleted: boolean;
  likerIds: string[];
  comments: ModelComment[];
}

interface ModelActivity {
  recipientId: string;
  actorId: string;
  post: ModelPost;
  comment?: ModelComment;
}

/** The rules of Moments over plain arrays, written from the documentation and independent of the server's SQL. */
export class MomentsModel {
  contacts: { ownerId: string; friendId: string; categoryId?: string }[] = [];
  categories: { id: string; ownerId: string }[] = [];
  blocks: { blockerId: string; blockedId: string }[] = [];
  /** Newest first, like `activities`. */
  posts: ModelPost[] = [];
  activities: ModelActivity[] = [];

  findContact(ownerId: string, friendId: string) {
    return this.contacts.find((contact) => contact.ownerId === ownerId && contact.friendId === friendId);
  }

  hasBlocked(blockerId: string, blockedId: string) {
    return this.blocks.some((block) => block.blockerId === blockerId && block.blockedId === blockedId);
  }

  canSeePost(viewerId: string, post: ModelPost) {
    if (post.isDeleted || post.authorId === viewerId) {
      return !post.isDeleted;
    }
    const contact = this.findContact(post.authorId, viewerId);
    if (!contact || this.hasBlocked(post.authorId, viewerId) || this.hasBlocked(viewerId, post.authorId)) {
      return false;
    }
    return post.visibility === 'friends' || post.categoryIds.some((id) => id === contact.categoryId);
  }

  canSeeActor(viewerId: string, post: ModelPost, actorId: string) {
    const isEntitled =
      viewerId === actorId || viewerId === post.authorId || this.findContact(viewerId, actorId) !== undefined;
    return this.canSeePost(viewerId, post) && isEntitled && !this.hasBlocked(viewerId, actorId);
  }

  addActivities(post: ModelPost, actorId: string, comment?: ModelComment) {
    for (const recipientId of new Set([post.authorId, comment?.replyToUserId])) {
      if (recipientId && recipientId !== actorId && !this.hasBlocked(recipientId, actorId)) {
        this.activities.unshift({ recipientId, actorId, post, comment });
      }
    }
  }

  listPosts(viewerId: string) {
    return this.posts
      .filter((post) => this.canSeePost(viewerId, post))
      .map((post) => {
        const { id, authorId, photoId, visibility, categoryIds } = post;
        const likerIds = post.likerIds.filter((likerId) => this.canSeeActor(viewerId, post, likerId));
        const comments = post.comments.filter((comment) => this.canSeeActor(viewerId, post, comment.authorId));
        return {
          id,
          author: { id: authorId },
          photos: [{ id: photoId }],
          audience: authorId === viewerId ? { visibility, categoryIds } : null,
          isLiked: likerIds.includes(viewerId),
          likeCount: likerIds.length,
          likers: likerIds.map((likerId) => ({ id: likerId })),
          commentCount: comments.length,
          comments: comments.map(({ id: commentId, replyToUserId }) => ({
            id: commentId,
            replyToUser:
              replyToUserId && this.canSeeActor(viewerId, post, replyToUserId) ? { id: replyToUserId } : null,
          })),
        };
      });
  }

  listActivities(viewerId: string) {
    return this.activities
      .filter(({ recipientId, post, actorId }) => recipientId === viewerId && this.canSeeActor(viewerId, post, actorId))
      .map(({ post, actorId, comment }) => {
        const commentType = comment?.replyToUserId === viewerId ? 'reply' : 'comment';
        return { type: comment ? commentType : 'like', actor: { id: actorId }, moment: { id: post.id } };
      });
  }
}
