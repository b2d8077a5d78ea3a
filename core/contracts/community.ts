import {z} from 'zod';

import {cursorSchema} from './paging';
import {sha256HexSchema, uuidSchema} from './primitives';
import {createTextSchema} from './text';

export const POST_CATEGORIES = ['tips', 'soundproofing', 'law', 'experience'] as const;
export type PostCategory = (typeof POST_CATEGORIES)[number];

export const REACTION_TYPES = ['like', 'empathise', 'helpful'] as const;
export type ReactionType = (typeof REACTION_TYPES)[number];

export const REPORT_REASONS = ['spam', 'abuse', 'personal_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface TextLimits {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  postTitle: {min: 2, max: 80},
  postBody: {min: 10, max: 5000},
  comment: {min: 1, max: 1000},
  reportText: {min: 0, max: 500},
  searchQuery: {min: 0, max: 100},
} as const satisfies Record<string, TextLimits>;

export const DAILY_WRITE_LIMITS = {post: 10, comment: 100} as const;
export type ContentKind = keyof typeof DAILY_WRITE_LIMITS;

export const AUTO_HIDE_REPORT_COUNT = 5;

// White space, controls, zero-width and direction marks, and the Hangul and Braille fillers.
const INVISIBLE_TEXT =
  /^[\0- \s\u007F-\u009F\u00AD\u115F\u1160\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFFA0]*$/;

export const isBlankText = (text: string): boolean => INVISIBLE_TEXT.test(text);

const createLimitedTextSchema = ({min, max}: TextLimits) =>
  createTextSchema(min, max).refine(text => min === 0 || text === '' || !isBlankText(text), 'must not be blank');

const contentStatusSchema = z.enum(['visible', 'hidden']);

export const postInputSchema = z.strictObject({
  category: z.enum(POST_CATEGORIES),
  title: createLimitedTextSchema(TEXT_LIMITS.postTitle),
  body: createLimitedTextSchema(TEXT_LIMITS.postBody),
});
export type PostInput = z.infer<typeof postInputSchema>;

export const postChangesSchema = postInputSchema
  .partial()
  .refine(changes => Object.keys(changes).length > 0, 'must contain category, title or body');

// An empty query-string value means the same as an absent one.
export const pageQuerySchema = z.strictObject({cursor: cursorSchema.or(z.literal('')).optional()});

export const postListQuerySchema = pageQuerySchema.extend({
  category: z.enum([...POST_CATEGORIES, '']).optional(),
  query: createLimitedTextSchema(TEXT_LIMITS.searchQuery).optional(),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;

export const postSchema = z.object({
  id: uuidSchema,
  authorHash: sha256HexSchema,
  category: z.enum(POST_CATEGORIES),
  title: z.string(),
  body: z.string(),
  status: contentStatusSchema,
  reactionCounts: z.object({like: z.int(), empathise: z.int(), helpful: z.int()}),
  commentCount: z.int().describe('Excludes hidden comments'),
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable(),
  ownReactions: z.array(z.enum(REACTION_TYPES)).describe("The caller's reactions"),
  isReported: z.boolean().describe('Whether the caller has reported this post'),
});
export type Post = z.infer<typeof postSchema>;

export const commentInputSchema = z.strictObject({
  postId: uuidSchema,
  body: createLimitedTextSchema(TEXT_LIMITS.comment),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const commentSchema = z.object({
  id: uuidSchema,
  postId: uuidSchema,
  authorHash: sha256HexSchema,
  body: z.string(),
  status: contentStatusSchema,
  createdAt: z.iso.datetime(),
  isReported: z.boolean().describe('Whether the caller has reported this comment'),
});
export type PostComment = z.infer<typeof commentSchema>;

export const reactionSchema = z.strictObject({postId: uuidSchema, type: z.enum(REACTION_TYPES)});
export type Reaction = z.infer<typeof reactionSchema>;

export const contentReportInputSchema = z.strictObject({
  postId: uuidSchema,
  commentId: uuidSchema.optional(),
  reason: z.enum(REPORT_REASONS),
  text: createLimitedTextSchema(TEXT_LIMITS.reportText).optional(),
});
export type ContentReportInput = z.infer<typeof contentReportInputSchema>;

export const contentReportSchema = z.object({
  id: uuidSchema,
  postId: uuidSchema,
  commentId: uuidSchema.nullable(),
  reporterHash: sha256HexSchema,
  reason: z.enum(REPORT_REASONS),
  text: z.string().nullable(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: z.iso.datetime(),
});
export type ContentReport = z.infer<typeof contentReportSchema>;

export const blockedAuthorSchema = z.object({authorHash: sha256HexSchema, createdAt: z.iso.datetime()});
export type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;

export const MODERATION_LISTS = ['queue', 'hidden'] as const;
export type ModerationList = (typeof MODERATION_LISTS)[number];

export const MODERATION_ACTIONS = ['hide', 'restore', 'dismiss'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export const moderationItemSchema = z.object({
  post: postSchema,
  comment: commentSchema.optional(),
  reports: z.array(contentReportSchema),
});
export type ModerationItem = z.infer<typeof moderationItemSchema>;

export const getTargetId = ({post, comment}: ModerationItem): string => (comment ?? post).id;
