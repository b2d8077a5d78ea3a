import type {Generated, GeneratedAlways} from 'kysely';

import type {
  ContentKind,
  ContentReport,
  PostCategory,
  ReactionType,
  ReportReason,
} from '../../core/contracts/community';

interface ContentColumns {
  id: string;
  author_id: string;
  body: string;
  hidden_at: Date | null;
  /** True while the content is hidden by its report count and no moderator has decided. */
  is_auto_hidden: Generated<boolean>;
  created_at: Generated<Date>;
}

export interface CommunityTables {
  posts: ContentColumns &
    Record<`${ReactionType | 'comment'}_count`, Generated<number>> & {
      category: PostCategory;
      title: string;
      search_vector: string;
      edited_at: Date | null;
    };
  comments: ContentColumns & {post_id: string};
  reactions: {post_id: string; author_id: string; type: ReactionType};
  content_reports: {
    id: Generated<string>;
    post_id: string;
    comment_id: string | null;
    /** The ID of the reported post or comment. */
    target_id: GeneratedAlways<string>;
    reporter_id: string;
    reason: ReportReason;
    text: string | null;
    state: Generated<ContentReport['state']>;
    created_at: Generated<Date>;
  };
  author_blocks: {id: Generated<string>; blocker_id: string; author_id: string; created_at: Generated<Date>};
  content_ledger: {
    content_id: Generated<string>;
    account_id: string;
    kind: ContentKind;
    idempotency_key: string | null;
    created_at: Generated<Date>;
  };
}
