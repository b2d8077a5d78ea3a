import {REACTION_TYPES} from '../../core/contracts/community';
import {MS_PER_HOUR} from '../../core/units';
import type {Member} from '../../server/account/queries';
import {createComment} from '../../server/community/comments';
import {createPost} from '../../server/community/posts';
import {setReaction} from '../../server/community/reactions';
import type {Database} from '../../server/database/connection';
import {createReport} from '../../server/moderation/reports';
import {SAMPLE_POSTS, type SamplePost, type SampleReport} from './samplePosts';
import type {SeedContext} from './seedDatabase';

async function insertSamplePost(transaction: Database, sample: SamplePost, [author, ...readers]: Member[]) {
  const {ageHours, reactionCounts, comments = [], reports, ...input} = sample;
  const {id: postId} = await createPost(transaction, author, input);

  async function setAge(table: 'posts' | 'comments', id: string, hourCount: number) {
    const createdAt = new Date(Date.now() - hourCount * MS_PER_HOUR);
    await transaction.updateTable(table).set({created_at: createdAt}).where('id', '=', id).execute();
  }

  async function insertReports(sampleReports: SampleReport[] = [], commentId?: string) {
    for (const [index, [reason, text]] of sampleReports.entries()) {
      await createReport(transaction, readers[readers.length - 1 - index], {postId, commentId, reason, text});
    }
  }

  await setAge('posts', postId, ageHours);
  for (const [index, type] of REACTION_TYPES.entries()) {
    for (const reader of readers.slice(0, reactionCounts[index]))
      await setReaction(transaction, reader, {postId, type}, true);
  }
  for (const [index, entry] of comments.entries()) {
    const comment = typeof entry === 'string' ? {body: entry} : entry;
    const {id} = await createComment(transaction, comment.isByAuthor ? author : readers[index], {
      postId,
      body: comment.body,
    });
    await setAge('comments', id, ageHours * 0.8 ** (index + 1));
    await insertReports(comment.reports, id);
  }
  await insertReports(reports);
}

export async function seedCommunity({database, createMember}: SeedContext): Promise<void> {
  const members = await Promise.all(SAMPLE_POSTS.map((_sample, index) => createMember(`sample-author-${index}`)));
  await database.transaction().execute(async transaction => {
    for (const [index, sample] of SAMPLE_POSTS.entries()) {
      await insertSamplePost(transaction, sample, [...members.slice(index), ...members.slice(0, index)]);
    }
  });
}
