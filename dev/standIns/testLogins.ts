import type {IdentityProvider} from '../../core/contracts/enums';

export interface TestLogin {
  provider: IdentityProvider;
  subject: string;
}

export const IDENTITY_TOKEN_PATH = '/dev/identity-token';
export const MAX_SUBJECT_LENGTH = 255;
export const MEMBER_SUBJECTS = ['alice', 'bob'];
export const MODERATOR_LOGIN: TestLogin = {provider: 'google', subject: 'moderator'};
