import {MAX_LEVEL_DB, MIN_LEVEL_DB} from './bands';
import {roundLevel} from './statistics';

const UNICODE_DIGIT = /\p{Nd}/u;
const LEVEL_PATTERN = /^\+?(\d+)(?:\s*[.,٫،、。·]\s*(\d*))?\s*(?:db\s*(?:a|\(a\))?)?$/i;
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u061C]/g;

/** Unicode encodes each script's digits as a run from zero to nine. */
function convertDigit(character: string): string {
  if (!UNICODE_DIGIT.test(character)) return character;
  const codePoint = character.codePointAt(0) ?? 0;
  let runOffset = 0;
  while (UNICODE_DIGIT.test(String.fromCodePoint(codePoint - runOffset - 1))) runOffset += 1;
  return String(runOffset % 10);
}

/** Reads a typed level such as "63,5", " 63.5 dB(A)" or "٦٣٫٥". */
export function parseLevelInput(text: string): number | 'not_a_number' | 'out_of_range' {
  const match = LEVEL_PATTERN.exec(
    Array.from(text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim(), convertDigit).join(''),
  );
  if (!match) return 'not_a_number';
  const levelDb = roundLevel(Number(`${match[1]}.${match[2] ?? ''}`));
  return levelDb >= MIN_LEVEL_DB && levelDb <= MAX_LEVEL_DB ? levelDb : 'out_of_range';
}
