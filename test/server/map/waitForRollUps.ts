import type {Database} from '../../../server/database/connection';
import {waitUntil} from '../../support/waitUntil';

export const waitForRollUps = ({database}: {database: Database}) =>
  waitUntil(async () => !(await database.selectFrom('map_dirty_tiles').select('id').limit(1).executeTakeFirst()));
