import {z} from 'zod';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Counts Unicode code points after trimming, as every text limit does. */
export const countCharacters = (text: string): number => text.trim().replace(SURROGATE_PAIR, '_').length;

/** Trims, and removes what neither SQLite nor PostgreSQL stores intact: NUL and unpaired surrogates. */
export const sanitiseText = (text: string): string =>
  text
    .replace(SURROGATE_PAIR_OR_HALF, match => (match.length === 2 ? match : ''))
    .replaceAll('\0', '')
    .trim();

export const truncateText = (text: string, maxCharacterCount: number): string =>
  Array.from(text.trim()).slice(0, maxCharacterCount).join('');

export function createTextSchema(minCharacterCount: number, maxCharacterCount: number) {
  return z
    .string()
    .trim()
    .refine(text => sanitiseText(text) === text, 'must not contain NUL characters or unpaired surrogates')
    .refine(text => {
      const characterCount = countCharacters(text);
      return characterCount >= minCharacterCount && characterCount <= maxCharacterCount;
    }, `must have ${minCharacterCount} to ${maxCharacterCount} characters`)
    .meta({minLength: minCharacterCount, maxLength: maxCharacterCount});
}

export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ');
