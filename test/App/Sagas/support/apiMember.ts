import {randomUUID} from 'node:crypto';

import {createHttpClient} from '../../../server/support/httpClient';
import {signIn, startGuestApp} from './accountApp';

/** A new member of the fake server who sends requests without an app. */
export function createApiMember(server) {
  const subject = randomUUID();
  const {accessToken, account} = server.auth.signIn('google', subject, Date.now());
  return {subject, hashedUserId: account.hashedUserId, request: createHttpClient(server.url, accessToken)};
}

/** Without `member`, the app stays a guest's. */
export async function startAppAs(server, member?) {
  const app = await startGuestApp(server);
  if (member) await signIn(app, member.subject);
  return app;
}
