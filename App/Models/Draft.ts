import {
  isBlankText,
  TEXT_LIMITS,
  type PostCategory,
  type PostInput,
  type TextLimits,
} from '../../core/contracts/community';
import {countCharacters, sanitiseText} from '../../core/contracts/text';

/** An unsent post, edit or comment. A comment uses only `body`. */
export interface Draft {
  category: PostCategory | null;
  title: string;
  body: string;
  /** Changes with the content, so that only an unchanged draft counts as a retry. */
  idempotencyKey: string;
}

export type DraftsByKey = Record<string, Draft>;

export const EMPTY_DRAFT: Draft = {category: null, title: '', body: '', idempotencyKey: ''};

export const getPostDraftKey = (postId = 'new'): string => `post:${postId}`;

export const getCommentDraftKey = (postId: string): string => `comment:${postId}`;

export const isTooShort = (text: string, {min}: TextLimits): boolean =>
  isBlankText(text) || countCharacters(sanitiseText(text)) < min;

const isWithinLimits = (text: string, limits: TextLimits) =>
  !isTooShort(text, limits) && countCharacters(text) <= limits.max;

/** Returns null while the draft is invalid. */
export function buildPostInput({category, title, body}: Draft): PostInput | null {
  const isValid =
    category && isWithinLimits(title, TEXT_LIMITS.postTitle) && isWithinLimits(body, TEXT_LIMITS.postBody);
  return isValid ? {category, title: sanitiseText(title), body: sanitiseText(body)} : null;
}

/** Returns null while the draft is invalid. */
export const buildCommentBody = ({body}: Draft): string | null =>
  isWithinLimits(body, TEXT_LIMITS.comment) ? sanitiseText(body) : null;
