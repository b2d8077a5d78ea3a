import {randomUUID} from 'node:crypto';

import {
  AUTO_HIDE_REPORT_COUNT,
  type CommentInput,
  type ContentReport,
  type ContentReportInput,
  type Post,
  type PostComment,
  type PostInput,
  type Reaction,
  REACTION_TYPES,
  type ReactionType,
} from '../../core/contracts/community';
import type {Page} from '../../core/contracts/paging';
import {ApiError} from '../../server/errors';

const PAGE_SIZE = 20;

interface StoredPost {
  content: PostInput & Pick<Post, 'id' | 'authorHash' | 'createdAt'>;
  comments: Map<string, PostComment>;
  reactorHashes: Record<ReactionType, Set<string>>;
  reporterHashes: Set<string>;
}

function createPage<Item>(items: Item[], cursor?: string): Page<Item> {
  const endIndex = Number(cursor ?? 0) + PAGE_SIZE;
  return {
    items: items.slice(endIndex - PAGE_SIZE, endIndex),
    nextCursor: endIndex < items.length ? `${endIndex}` : null,
  };
}

const isHidden = (post: StoredPost) => post.reporterHashes.size >= AUTO_HIDE_REPORT_COUNT;

const isReadable = (post: StoredPost, viewerHash: string) => !isHidden(post) || post.content.authorHash === viewerHash;

/** Posts in memory, without filters, edits, daily limits, blocks, moderators or reports on comments. */
export class FakeForum {
  private readonly posts = new Map<string, StoredPost>();
  private readonly idsByIdempotencyKey = new Map<string, string>();
  private readonly getTime: () => number;

  constructor(getTime: () => number) {
    this.getTime = getTime;
  }

  listPosts(viewerHash: string, cursor?: string): Page<Post> {
    const posts = [...this.posts.values()].filter(post => isReadable(post, viewerHash)).reverse();
    return createPage(
      posts.map(post => this.getPost(viewerHash, post.content.id)),
      cursor,
    );
  }

  getPost(viewerHash: string, postId: string): Post {
    const post = this.findPost(viewerHash, postId);
    const {like, empathise, helpful} = post.reactorHashes;
    return {
      ...post.content,
      status: isHidden(post) ? 'hidden' : 'visible',
      reactionCounts: {like: like.size, empathise: empathise.size, helpful: helpful.size},
      commentCount: post.comments.size,
      editedAt: null,
      ownReactions: REACTION_TYPES.filter(type => post.reactorHashes[type].has(viewerHash)),
      isReported: post.reporterHashes.has(viewerHash),
    };
  }

  createPost(authorHash: string, input: PostInput, idempotencyKey?: string): Post {
    const content = {...input, ...this.createMetadata(authorHash, idempotencyKey)};
    if (!this.posts.has(content.id)) {
      const reactorHashes: StoredPost['reactorHashes'] = {like: new Set(), empathise: new Set(), helpful: new Set()};
      this.posts.set(content.id, {content, comments: new Map(), reactorHashes, reporterHashes: new Set()});
    }
    return this.getPost(authorHash, content.id);
  }

  deletePost(memberHash: string, postId: string): void {
    const {authorHash} = this.getPost(memberHash, postId);
    if (authorHash !== memberHash) throw new ApiError('forbidden', `Post ${postId} belongs to another member`);
    this.posts.delete(postId);
  }

  listComments(viewerHash: string, postId: string, cursor?: string): Page<PostComment> {
    return createPage([...this.findPost(viewerHash, postId).comments.values()], cursor);
  }

  createComment(authorHash: string, input: CommentInput, idempotencyKey?: string) {
    const {comments} = this.findPost(authorHash, input.postId);
    const content = {...input, ...this.createMetadata(authorHash, idempotencyKey)};
    if (!comments.has(content.id)) comments.set(content.id, {...content, status: 'visible', isReported: false});
    return comments.get(content.id);
  }

  setReaction(memberHash: string, {postId, type}: Reaction, isActive: boolean): Post {
    this.findPost(memberHash, postId).reactorHashes[type][isActive ? 'add' : 'delete'](memberHash);
    return this.getPost(memberHash, postId);
  }

  reportPost(reporterHash: string, {postId, reason, text}: ContentReportInput): ContentReport {
    const {content, reporterHashes} = this.findPost(reporterHash, postId);
    if (content.authorHash === reporterHash) throw new ApiError('forbidden', `Post ${postId} is the reporter's own`);
    if (reporterHashes.has(reporterHash)) throw new ApiError('duplicate_report', `Post ${postId} is already reported`);
    reporterHashes.add(reporterHash);
    const {id, createdAt} = this.createMetadata(reporterHash);
    return {id, postId, commentId: null, reporterHash, reason, text: text || null, state: 'open', createdAt};
  }

  private createMetadata(authorHash: string, idempotencyKey: string = randomUUID()) {
    const id = this.idsByIdempotencyKey.get(authorHash + idempotencyKey) ?? randomUUID();
    this.idsByIdempotencyKey.set(authorHash + idempotencyKey, id);
    return {id, authorHash, createdAt: new Date(this.getTime()).toISOString()};
  }

  private findPost(viewerHash: string, postId: string): StoredPost {
    const post = this.posts.get(postId);
    if (post && isReadable(post, viewerHash)) return post;
    throw new ApiError('not_found', `Post ${postId} was not found`);
  }
}
