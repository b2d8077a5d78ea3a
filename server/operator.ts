import {z} from 'zod';

import {ROLES} from '../core/contracts/enums';
import {listModeratorHashes, setAccountRole} from './account/queries';
import {databaseUrlSchema, parseEnvironment} from './config';
import {createDatabase} from './database/connection';
import {runCommand} from './runCommand';

const USAGE = `Usage:
  node operator.mjs set-role HASHED_USER_ID ${ROLES.join('|')}
  node operator.mjs list-moderators`;

const commandSchema = z.union([
  z.tuple([z.literal('set-role'), z.string().trim().toLowerCase(), z.enum(ROLES)]),
  z.tuple([z.literal('list-moderators')]),
]);

runCommand(async () => {
  const command = commandSchema.safeParse(process.argv.slice(2)).data;
  if (!command) throw new Error(USAGE);
  const {DATABASE_URL} = parseEnvironment(z.object({DATABASE_URL: databaseUrlSchema}), process.env);
  const database = createDatabase(DATABASE_URL);
  if (command[0] === 'set-role') {
    const [, hashedUserId, role] = command;
    await setAccountRole(database, hashedUserId, role);
    console.log(`${hashedUserId} is now a ${role}`);
  } else {
    for (const hashedUserId of await listModeratorHashes(database)) console.log(hashedUserId);
  }
  await database.destroy();
});
