import fc from 'fast-check';
import {sql} from 'kysely';

import {buildSearchQuery, buildSearchVector} from '../../../server/community/search';
import {createTestPost, fetchAllIds, fetchAllItems} from '../support/communityFixtures';
import {createTestAccount, createTestServer} from '../support/testServer';

const POSTS = {
  ceiling: {
    category: 'soundproofing',
    title: 'Soundproofing a ceiling',
    body: 'Thick rugs took off 12dB. Café owners use them.',
  },
  dog: {title: 'My neighbour’s dog barks', body: 'We struggle to sleep after their late-night parties 😴'},
  floor: {
    category: 'experience',
    title: '층간소음이 심해요',
    body: '관리사무소에서는 연락이 없습니다. 45dB까지 올라가요.',
  },
  mat: {title: '층간 소음 매트 후기', body: '아이가 뛰어도 조용해요. 개도 좋아합니다.'},
  japanese: {title: '上の階の騒音について', body: 'カーペットを敷いてもらいました。'},
  russian: {title: 'Шумные соседи', body: 'Ремонт каждую субботу.'},
};

let server, author;
const nameById = new Map();
beforeAll(async () => {
  server = await createTestServer();
  author = await createTestAccount(server);
  for (const [name, fields] of Object.entries(POSTS)) nameById.set((await createTestPost(author, fields)).id, name);
});
afterAll(() => server.close());

const searchNames = async parameters => (await fetchAllIds(server, '/posts', parameters)).map(id => nameById.get(id));

test.each([
  ['SOUNDPROOFING', ['ceiling']],
  ['soundpr', ['ceiling']],
  ['proof', ['ceiling']],
  ['sound proofing', ['ceiling']],
  ['how to soundproof the ceilings?', ['ceiling']],
  ['rug', ['ceiling']],
  ['cafe', ['ceiling']],
  ['１２ ｄＢ', ['ceiling']],
  ['db', ['floor', 'ceiling']],
  ['barking dogs', ['dog']],
  ['party', ['dog']],
  ['late night', ['dog']],
  ["neighbour's", ['dog']],
  ['neighbors', ['dog']],
  ['their', ['dog']],
  ['😴', ['dog']],
  ['dog ceiling', []],
  ['층간소음', ['mat', 'floor']],
  ['층간 소음', ['mat', 'floor']],
  ['층간소음을', ['mat', 'floor']],
  ['층간소음'.normalize('NFD'), ['mat', 'floor']],
  ['층간ㅅ', ['mat', 'floor']],
  ['소음', ['mat', 'floor']],
  ['관리사무소로', ['floor']],
  ['사무소', ['floor']],
  ['아이', ['mat']],
  ['개', ['mat']],
  ['소음기', []],
  ['騒音', ['japanese']],
  ['カーペット', ['japanese']],
  ['шумн', ['russian']],
  ['%', []],
  [`dog' | !'x':* \\`, []],
  ['"dog" & (barks)', ['dog']],
])('%s finds %j', async (query, expectedNames) => {
  expect(await searchNames({query})).toEqual(expectedNames);
});

test('search combines with the category and follows edits', async () => {
  expect(await searchNames({query: '소음', category: 'experience'})).toEqual(['floor']);

  const post = await createTestPost(author, {title: 'Trombone practice'});
  await author.request('PATCH', `/posts/${post.id}`, {body: {title: 'Bagpipe practice'}});
  expect(await fetchAllIds(server, '/posts', {query: 'trombone'})).toEqual([]);
  expect(await fetchAllIds(server, '/posts', {query: 'bagpipe noise'})).toEqual([post.id]);
});

test('any text that contains a word finds itself', async () => {
  const textArbitrary = fc.oneof(
    ...['binary', 'grapheme', 'grapheme-ascii'].map(unit => fc.string({unit, maxLength: 30})),
  );
  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const searchQuery = await buildSearchQuery(server.database, text);
      const {rows} = await sql`select ${buildSearchVector(text)} @@ ${searchQuery}::tsquery as is_match`.execute(
        server.database,
      );
      expect(rows[0].is_match).toBe(searchQuery === null ? null : true);
    }),
    {seed: 6, numRuns: 300},
  );
});

test.each([
  ['one word', 'é'.repeat(5000)],
  ['expanding ligatures', 'ﷺ'.repeat(5000)],
  ['distinct ideographs', String.fromCodePoint(...Array.from({length: 5000}, (_, index) => 0x20000 + index))],
])('a body of the maximum length is indexed: %s', async (_name, body) => {
  const post = await createTestPost(await createTestAccount(server), {body});
  expect(await fetchAllIds(server, '/posts', {query: [...body].slice(0, 100).join('')})).toEqual([post.id]);
});

test('pages continue from recent matches into those that only the index finds', async () => {
  const isMatch = sql`(index <= 30 or index % 100 = 0)`;
  await sql`
    insert into posts (id, author_id, category, title, body, search_vector, created_at)
    select gen_random_uuid(), ${author.id}, 'tips', index, '', case when ${isMatch} then ${buildSearchVector('treadmill')} else '' end,
      now() - index * interval '1 minute'
    from generate_series(1, 4000) as index
  `.execute(server.database);

  const indexes = (await fetchAllItems(server, '/posts', {query: 'treadmill'})).map(post => Number(post.title));
  const allIndexes = Array.from({length: 4000}, (_, index) => index + 1);
  expect(indexes).toEqual(allIndexes.filter(index => index <= 30 || index % 100 === 0));
});
