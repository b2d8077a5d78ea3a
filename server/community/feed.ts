import {sql} from 'kysely';

import type {Post, PostListQuery} from '../../core/contracts/community';
import type {Page} from '../../core/contracts/paging';
import type {Database} from '../database/connection';
import {isListed, type Viewer} from './access';
import {applyKeyset, createKeysetPage, PAGE_SIZE} from './keyset';
import {convertPostRow, selectPosts} from './posts';
import {buildSearchQuery} from './search';

const RECENT_POST_COUNT = 2000;

/**
 * The planner cannot estimate prefix terms, and would scan the whole feed for a rare word or sort every match of a
 * common one. A bounded scan therefore serves common words, and the search index serves the rest.
 */
async function findMatchingPostIds(database: Database, viewer: Viewer, {category, query = '', cursor}: PostListQuery) {
  const searchQuery = await buildSearchQuery(database, query);
  const isMatch = sql<boolean>`search_vector @@ ${searchQuery}::tsquery and ${isListed('posts', viewer)}`;
  const allPosts = database.selectFrom('posts');
  const posts = category ? allPosts.where('category', '=', category) : allPosts;

  const recentPosts = applyKeyset(posts.selectAll(), 'desc', cursor).limit(RECENT_POST_COUNT);
  const recentMatches = database.selectFrom(recentPosts.as('posts')).select('id').where(isMatch);
  const recentRows = await applyKeyset(recentMatches, 'desc', undefined).execute();
  if (recentRows.length > PAGE_SIZE) return recentRows.map(row => row.id);

  // OFFSET 0 keeps the ordering and the limit out of the subquery's plan.
  const allMatches = database.selectFrom(posts.select(['id', 'created_at']).where(isMatch).offset(0).as('matches'));
  const rows = await applyKeyset(allMatches.select('id'), 'desc', cursor).execute();
  return rows.map(row => row.id);
}

export async function listPosts(database: Database, viewer: Viewer, listQuery: PostListQuery): Promise<Page<Post>> {
  let posts = selectPosts(database, viewer?.id ?? null).where(isListed('posts', viewer));
  if (listQuery.query) {
    posts = posts.where('id', '=', sql<string>`any(${await findMatchingPostIds(database, viewer, listQuery)}::uuid[])`);
  } else if (listQuery.category) {
    posts = posts.where('category', '=', listQuery.category);
  }
  return createKeysetPage(await applyKeyset(posts, 'desc', listQuery.cursor).execute(), convertPostRow);
}
