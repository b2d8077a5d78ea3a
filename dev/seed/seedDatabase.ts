import {loadMember, setAccountRole, upsertAccount, type Member} from '../../server/account/queries';
import type {ServerContext} from '../../server/context';
import {MODERATOR_LOGIN} from '../standIns/testLogins';
import {seedCommunity} from './communitySeed';
import {seedMap} from './mapSeed';

export interface SeedContext extends Pick<ServerContext, 'database'> {
  /** Returns the account of the Google test login `subject`, and creates it on first use. */
  createMember(subject: string): Promise<Member>;
}

export const createSeedContext = ({database, config}: ServerContext): SeedContext => ({
  database,
  createMember: async subject => loadMember(database, (await upsertAccount(database, config, 'google', {subject})).id),
});

export async function seedModerator({database, createMember}: SeedContext): Promise<void> {
  await setAccountRole(database, (await createMember(MODERATOR_LOGIN.subject)).hashedUserId, 'moderator');
}

/** Sample readings and posts go only into a database without accounts. */
export async function seedDatabase(context: SeedContext): Promise<void> {
  const existingAccount = await context.database.selectFrom('accounts').select('id').limit(1).executeTakeFirst();
  await seedModerator(context);
  if (existingAccount) return;
  await seedMap(context);
  await seedCommunity(context);
}
