import type {AuthResponse} from '../../../core/contracts/auth';
import {createTaskQueue} from '../../Helpers/TaskQueue';
import type {KeystoreService} from '../KeystoreService';

const SECRET_NAME = 'pendingLogouts';

export type PendingLogout = Pick<AuthResponse, 'account' | 'refreshToken'>;

/** Sign-outs that the server has not confirmed. Their refresh tokens are kept only in order to revoke them. */
export function createLogoutQueue(keystore: KeystoreService) {
  const enqueueTask = createTaskQueue();

  const listLogouts = async () => JSON.parse((await keystore.getSecret(SECRET_NAME)) ?? '[]') as PendingLogout[];

  const updateLogouts = (getNextLogouts: (logouts: PendingLogout[]) => PendingLogout[]) =>
    enqueueTask(async () => {
      const logouts = getNextLogouts(await listLogouts());
      if (logouts.length > 0) await keystore.setSecret(SECRET_NAME, JSON.stringify(logouts));
      else await keystore.removeSecret(SECRET_NAME);
    });

  return {
    listLogouts,

    addLogout: ({account, refreshToken}: PendingLogout) =>
      updateLogouts(logouts => [...logouts, {account, refreshToken}]),

    removeLogouts: (isMatch: (logout: PendingLogout) => boolean) =>
      updateLogouts(logouts => logouts.filter(logout => !isMatch(logout))),
  };
}
