import {sql} from 'kysely';

import type {TestAccount, TestServer} from './testServer';

type Client = Pick<TestAccount, 'request'>;

export const POST_INPUT = {category: 'tips', title: 'Keep a diary', body: 'Write down every night of noise.'};

async function createResource(client: Client, path: string, body: object) {
  const response = await client.request('POST', path, {body});
  if (response.status !== 201) throw new Error(`POST ${path} returned ${response.status}: ${response.body.message}`);
  return response.body;
}

export const createTestPost = (author: Client, fields = {}) =>
  createResource(author, '/posts', {...POST_INPUT, ...fields});

export const createTestComment = (author: Client, postId: string, body = 'Thank you') =>
  createResource(author, '/comments', {postId, body});

export const createTestReports = (reporters: Client[], target: {postId: string; commentId?: string}) =>
  Promise.all(reporters.map(reporter => createResource(reporter, '/reports', {...target, reason: 'spam'})));

/** Follows `nextCursor` to the end. */
export async function fetchAllItems(client: Client, path: string, query: Record<string, string> = {}) {
  const items = [];
  let cursor = '';
  do {
    const {status, body} = await client.request('GET', `${path}?${new URLSearchParams({...query, cursor})}`);
    if (status !== 200) throw new Error(`GET ${path} returned ${status}: ${body.message}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export const fetchAllIds = async (...parameters: Parameters<typeof fetchAllItems>) =>
  (await fetchAllItems(...parameters)).map(item => item.id);

export async function findPostsWithCounterMismatch({database}: TestServer) {
  const {rows} = await sql`
    select id from posts where (like_count, empathise_count, helpful_count, comment_count) <> (
      (select count(*) from reactions where post_id = posts.id and type = 'like'),
      (select count(*) from reactions where post_id = posts.id and type = 'empathise'),
      (select count(*) from reactions where post_id = posts.id and type = 'helpful'),
      (select count(*) from comments where post_id = posts.id and hidden_at is null)
    )
  `.execute(database);
  return rows;
}

export function countStatuses(responses: {status: number}[]) {
  const countByStatus: Record<number, number> = {};
  for (const {status} of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}
