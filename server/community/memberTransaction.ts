import type {FastifyRequest} from 'fastify';

import {runAccountTransaction, type Member} from '../account/queries';
import {getMember} from '../auth/guards';
import type {Database} from '../database/connection';

/** Calls `operation` in a transaction that holds the caller's account lock. */
export function runMemberTransaction<Arguments extends unknown[], Result>(
  request: Pick<FastifyRequest, 'member' | 'server'>,
  operation: (transaction: Database, member: Member, ...operationArguments: Arguments) => Promise<Result>,
  ...operationArguments: Arguments
): Promise<Result> {
  const member = getMember(request);
  return runAccountTransaction(request.server.context.database, member.id, transaction =>
    operation(transaction, member, ...operationArguments),
  );
}
