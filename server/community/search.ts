import {sql, type QueryExecutorProvider} from 'kysely';

// Terms are built here because PostgreSQL's parser and pg_trgm depend on the database locale, and a trigram index
// cannot serve a two-syllable Korean word.
const UNSPACED_SCRIPTS = '\\p{sc=Hangul}\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー\\p{sc=Thai}';
const UNSPACED_WORD = new RegExp(`^[${UNSPACED_SCRIPTS}]`, 'u');
const WORD = new RegExp(
  `[${UNSPACED_SCRIPTS}]+|(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{M}])+|\\p{N}+|\\p{Extended_Pictographic}`,
  'gu',
);
const DIACRITIC_OR_INVISIBLE = /[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu;
// Two syllables must remain, since many two-syllable nouns end in a syllable that is also a particle.
const KOREAN_PARTICLE =
  /(?<=[가-힣]{2})(?:(?:에서|에게|한테|으로|까지|부터|에|로)[는도]?|이랑|처럼|보다|[이가은는을를의도만과와랑])$/u;
// A Korean keyboard shows a lone consonant while the next syllable is being typed.
const INCOMPLETE_SYLLABLE = /(?<=[가-힣])[\u1100-\u11FF]+$/u;
const INFIX_MARKER = '-';
// A shorter word matches only at a word's start: "rug" must not find "struggle".
const MIN_INFIX_LENGTH = 4;
const MAX_TERM_LENGTH = 40;
// Each word costs one index scan over all of its matches.
const MAX_QUERY_WORD_COUNT = 8;

function splitWords(text: string): string[] {
  const foldedText = text.normalize('NFKD').toLowerCase().replace(DIACRITIC_OR_INVISIBLE, '').normalize('NFC');
  const words = (foldedText.match(WORD) ?? []).map(word =>
    UNSPACED_WORD.test(word) ? word : [...word].slice(0, MAX_TERM_LENGTH).join(''),
  );
  return [...new Set(words)];
}

/** Returns the bigrams of an unspaced word; otherwise the word and its suffixes, so that a prefix query finds an infix. */
function listIndexTerms(word: string): string[] {
  const characters = [...word];
  if (UNSPACED_WORD.test(word)) return characters.map((character, index) => character + (characters[index + 1] ?? ''));
  const terms = [word];
  for (let index = 1; index <= characters.length - MIN_INFIX_LENGTH; index++) {
    terms.push(INFIX_MARKER + characters.slice(index).join(''));
  }
  return terms;
}

/** Returns the SQL expression for posts.search_vector. */
export function buildSearchVector(...texts: string[]) {
  const words = splitWords(texts.join(' '));
  const spacedWords = words.filter(word => !UNSPACED_WORD.test(word));
  return sql<string>`array_to_tsvector(${words.flatMap(listIndexTerms)}::text[] || array(
    select unnest(ts_lexize('english_stem', word)) from unnest(${spacedWords}::text[]) as word
  ))`;
}

/** The bigrams do not overlap, so that a compound also matches its spelling with a space. */
function buildUnspacedClause(word: string): string {
  const characters = [...word.replace(INCOMPLETE_SYLLABLE, '').replace(KOREAN_PARTICLE, '')];
  if (characters.length === 1) return `'${characters[0]}':*`;
  const bigrams = [];
  for (let index = 0; index < characters.length; index += 2) {
    const startIndex = Math.min(index, characters.length - 2);
    bigrams.push(`'${characters[startIndex]}${characters[startIndex + 1]}'`);
  }
  return bigrams.join(' & ');
}

function buildSpacedClause(word: string, stems: string[]): string {
  if (word.length === 1) return `'${word}'`;
  const alternatives = [`'${word}':*`, ...stems.map(stem => `'${stem}'`)];
  if (word.length >= MIN_INFIX_LENGTH) alternatives.push(`'${INFIX_MARKER}${word}':*`);
  if (/^neighbou?rs?$/.test(word)) alternatives.push("'neighbor'", "'neighbour'");
  return `(${alternatives.join(' | ')})`;
}

/** Returns a tsquery that requires every word except English stop words, or null when `query` contains no word. */
export async function buildSearchQuery(database: QueryExecutorProvider, query: string): Promise<string | null> {
  const {rows: words} = await sql<{word: string; stems: string[]}>`
    select word, ts_lexize('english_stem', word) as stems from unnest(${splitWords(query)}::text[]) as word
  `.execute(database);
  const contentWords = words.filter(({stems}) => stems.length > 0);
  // WORD matches no quote or backslash, so the terms need no escaping.
  const clauses = (contentWords.length > 0 ? contentWords : words)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map(({word, stems}) => (UNSPACED_WORD.test(word) ? buildUnspacedClause(word) : buildSpacedClause(word, stems)));
  return clauses.length > 0 ? clauses.join(' & ') : null;
}
