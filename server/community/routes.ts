import {z} from 'zod';

import {
  blockedAuthorSchema,
  commentInputSchema,
  commentSchema,
  pageQuerySchema,
  postChangesSchema,
  postInputSchema,
  postListQuerySchema,
  postSchema,
  reactionSchema,
} from '../../core/contracts/community';
import {createPageSchema} from '../../core/contracts/paging';
import {createTokenSchema, idParamsSchema, sha256HexSchema, uuidSchema} from '../../core/contracts/primitives';
import {allowGuest, getMember, requireMember} from '../auth/guards';
import type {Server, ServerContext} from '../context';
import {blockAuthor, listBlocks, unblockAuthor} from './blocks';
import {createComment, deleteComment, listComments} from './comments';
import {listPosts} from './feed';
import {runMemberTransaction} from './memberTransaction';
import {createPost, deletePost, getPost, updatePost} from './posts';
import {setReaction} from './reactions';

const idempotencyHeadersSchema = z.looseObject({'idempotency-key': createTokenSchema(128).optional()});
const postResponse = {200: postSchema};
const emptyResponse = {204: z.undefined()};

function registerPostRoutes(app: Server, {database}: ServerContext) {
  app.get(
    '/posts',
    {
      onRequest: allowGuest,
      schema: {
        summary: 'List or search posts, newest first',
        querystring: postListQuerySchema,
        response: {200: createPageSchema(postSchema)},
      },
    },
    request => listPosts(database, request.member, request.query),
  );
  app.post(
    '/posts',
    {
      onRequest: requireMember,
      schema: {
        summary: 'Create a post',
        headers: idempotencyHeadersSchema,
        body: postInputSchema,
        response: {201: postSchema},
      },
    },
    async (request, reply) => {
      const post = await runMemberTransaction(request, createPost, request.body, request.headers['idempotency-key']);
      return reply.status(201).send(post);
    },
  );
  app.get(
    '/posts/:id',
    {onRequest: allowGuest, schema: {summary: 'Read a post', params: idParamsSchema, response: postResponse}},
    request => getPost(database, request.member, request.params.id),
  );
  app.patch(
    '/posts/:id',
    {
      onRequest: requireMember,
      schema: {summary: 'Edit an own post', params: idParamsSchema, body: postChangesSchema, response: postResponse},
    },
    request => runMemberTransaction(request, updatePost, request.params.id, request.body),
  );
  app.delete(
    '/posts/:id',
    {
      onRequest: requireMember,
      schema: {summary: 'Delete an own post', params: idParamsSchema, response: emptyResponse},
    },
    async (request, reply) => {
      await runMemberTransaction(request, deletePost, request.params.id);
      return reply.status(204).send();
    },
  );
}

function registerCommentRoutes(app: Server, {database}: ServerContext) {
  app.get(
    '/comments',
    {
      onRequest: allowGuest,
      schema: {
        summary: "List a post's comments, oldest first",
        querystring: pageQuerySchema.extend({postId: uuidSchema}),
        response: {200: createPageSchema(commentSchema)},
      },
    },
    request => listComments(database, request.member, request.query.postId, request.query.cursor),
  );
  app.post(
    '/comments',
    {
      onRequest: requireMember,
      schema: {
        summary: 'Create a comment',
        headers: idempotencyHeadersSchema,
        body: commentInputSchema,
        response: {201: commentSchema},
      },
    },
    async (request, reply) => {
      const idempotencyKey = request.headers['idempotency-key'];
      return reply.status(201).send(await runMemberTransaction(request, createComment, request.body, idempotencyKey));
    },
  );
  app.delete(
    '/comments/:id',
    {
      onRequest: requireMember,
      schema: {summary: 'Delete an own comment', params: idParamsSchema, response: emptyResponse},
    },
    async (request, reply) => {
      await runMemberTransaction(request, deleteComment, request.params.id);
      return reply.status(204).send();
    },
  );
}

function registerReactionRoutes(app: Server) {
  app.post(
    '/reactions',
    {onRequest: requireMember, schema: {summary: 'Add a reaction', body: reactionSchema, response: postResponse}},
    request => runMemberTransaction(request, setReaction, request.body, true),
  );
  app.delete(
    '/reactions',
    {
      onRequest: requireMember,
      schema: {summary: 'Remove a reaction', querystring: reactionSchema, response: postResponse},
    },
    request => runMemberTransaction(request, setReaction, request.query, false),
  );
}

function registerBlockRoutes(app: Server, {database}: ServerContext) {
  const params = z.strictObject({authorHash: sha256HexSchema});
  app.get(
    '/blocks',
    {
      onRequest: requireMember,
      schema: {
        summary: 'List blocked authors',
        querystring: pageQuerySchema,
        response: {200: createPageSchema(blockedAuthorSchema)},
      },
    },
    request => listBlocks(database, getMember(request), request.query.cursor),
  );
  app.put(
    '/blocks/:authorHash',
    {onRequest: requireMember, schema: {summary: 'Block an author', params, response: emptyResponse}},
    async (request, reply) => {
      await runMemberTransaction(request, blockAuthor, request.params.authorHash);
      return reply.status(204).send();
    },
  );
  app.delete(
    '/blocks/:authorHash',
    {onRequest: requireMember, schema: {summary: 'Unblock an author', params, response: emptyResponse}},
    async (request, reply) => {
      await runMemberTransaction(request, unblockAuthor, request.params.authorHash);
      return reply.status(204).send();
    },
  );
}

export function registerCommunityRoutes(app: Server, context: ServerContext): void {
  registerPostRoutes(app, context);
  registerCommentRoutes(app, context);
  registerReactionRoutes(app);
  registerBlockRoutes(app, context);
}
