import type {Post, PostComment, Reaction} from '../../../core/contracts/community';
import {EMPTY_PAGED_LIST, type PagedList} from '../../Models/PagedList';

export interface ReactionChange extends Reaction {
  isActive: boolean;
}

export interface ContentDialog {
  kind: 'report' | 'blockAuthor' | 'deletePost' | 'deleteComment';
  target: Post | PostComment;
}

interface PostDetailState {
  postId: string | null;
  post: Post | null;
  /** The server has answered that the post is deleted or hidden. */
  isMissing: boolean;
  comments: PagedList<PostComment>;
  /** The comment that the viewer has just added to a fully loaded list. */
  sentCommentId: string | null;
  /** Shown over `post` until the server answers, oldest first. */
  pendingReactions: (ReactionChange & {id: string})[];
  dialog: (ContentDialog & {isBusy: boolean; errorMessage: string | null}) | null;
}

export const initialPostDetailState: PostDetailState = {
  postId: null,
  post: null,
  isMissing: false,
  comments: EMPTY_PAGED_LIST,
  sentCommentId: null,
  pendingReactions: [],
  dialog: null,
};
