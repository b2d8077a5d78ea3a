import type {
  BlockedAuthor,
  CommentInput,
  ContentReport,
  ContentReportInput,
  ModerationAction,
  ModerationItem,
  ModerationList,
  Post,
  PostComment,
  PostInput,
  PostListQuery,
  Reaction,
} from '../../../core/contracts/community';
import type {Page} from '../../../core/contracts/paging';
import type {ScopedBackend} from './BackendClient';

export const fetchPosts = (backend: ScopedBackend, query: PostListQuery) =>
  backend.sendRequest<Page<Post>>({method: 'GET', path: '/posts', query});

export const fetchPost = (backend: ScopedBackend, postId: string) =>
  backend.sendRequest<Post>({method: 'GET', path: `/posts/${encodeURIComponent(postId)}`});

export const createPost = (backend: ScopedBackend, body: PostInput, idempotencyKey: string) =>
  backend.sendRequest<Post>({method: 'POST', path: '/posts', body, headers: {'Idempotency-Key': idempotencyKey}});

export const updatePost = (backend: ScopedBackend, postId: string, body: PostInput) =>
  backend.sendRequest<Post>({method: 'PATCH', path: `/posts/${postId}`, body});

export const deletePost = (backend: ScopedBackend, postId: string) =>
  backend.sendRequest({method: 'DELETE', path: `/posts/${postId}`});

export const fetchComments = (backend: ScopedBackend, postId: string, cursor?: string) =>
  backend.sendRequest<Page<PostComment>>({method: 'GET', path: '/comments', query: {postId, cursor}});

export const createComment = (backend: ScopedBackend, body: CommentInput, idempotencyKey: string) =>
  backend.sendRequest<PostComment>({
    method: 'POST',
    path: '/comments',
    body,
    headers: {'Idempotency-Key': idempotencyKey},
  });

export const deleteComment = (backend: ScopedBackend, commentId: string) =>
  backend.sendRequest({method: 'DELETE', path: `/comments/${commentId}`});

export const createReaction = (backend: ScopedBackend, body: Reaction) =>
  backend.sendRequest<Post>({method: 'POST', path: '/reactions', body});

export const deleteReaction = (backend: ScopedBackend, query: Reaction) =>
  backend.sendRequest<Post>({method: 'DELETE', path: '/reactions', query});

export const createContentReport = (backend: ScopedBackend, body: ContentReportInput) =>
  backend.sendRequest<ContentReport>({method: 'POST', path: '/reports', body});

export const fetchBlockedAuthors = (backend: ScopedBackend, cursor?: string) =>
  backend.sendRequest<Page<BlockedAuthor>>({method: 'GET', path: '/blocks', query: {cursor}});

export const createBlock = (backend: ScopedBackend, authorHash: string) =>
  backend.sendRequest({method: 'PUT', path: `/blocks/${authorHash}`});

export const deleteBlock = (backend: ScopedBackend, authorHash: string) =>
  backend.sendRequest({method: 'DELETE', path: `/blocks/${authorHash}`});

export const fetchModerationItems = (backend: ScopedBackend, list: ModerationList, cursor?: string) =>
  backend.sendRequest<Page<ModerationItem>>({method: 'GET', path: `/moderation/${list}`, query: {cursor}});

export const moderateContent = (backend: ScopedBackend, targetId: string, action: ModerationAction) =>
  backend.sendRequest({method: 'POST', path: `/moderation/${targetId}/${action}`});
