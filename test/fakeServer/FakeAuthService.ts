import {randomUUID} from 'node:crypto';

import type {AuthResponse} from '../../core/contracts/auth';
import type {IdentityProvider} from '../../core/contracts/enums';
import {ApiError} from '../../server/errors';
import {FakeAccount} from './FakeAccount';

interface TokenFamily {
  account: FakeAccount;
  /** Oldest first. Empty once revoked. */
  refreshTokens: string[];
}

/** Accounts and their tokens in memory. */
export class FakeAuthService {
  private readonly accountsByIdentity = new Map<string, FakeAccount>();
  private readonly accountsByAccessToken = new Map<string, FakeAccount>();
  private readonly deletedAccounts = new Set<FakeAccount>();
  private readonly nonces = new Set<string>();
  private families: TokenFamily[] = [];

  findAccount(subject: string, provider: IdentityProvider = 'google'): FakeAccount | undefined {
    const account = this.accountsByIdentity.get(`${provider}:${subject}`);
    return account && !this.deletedAccounts.has(account) ? account : undefined;
  }

  issueNonce(): string {
    const nonce = randomUUID();
    this.nonces.add(nonce);
    return nonce;
  }

  consumeNonce(nonce: string): void {
    if (!this.nonces.delete(nonce)) throw new ApiError('unauthorized', 'nonce: is unknown or used');
  }

  signIn(provider: IdentityProvider, subject: string, now: number): AuthResponse {
    const account = this.findAccount(subject, provider) ?? new FakeAccount(provider, now);
    const family = {account, refreshTokens: [randomUUID()]};
    this.accountsByIdentity.set(`${provider}:${subject}`, account);
    this.families.push(family);
    return this.createAuthResponse(family);
  }

  rotateRefreshToken(refreshToken: string): AuthResponse {
    const family = this.findFamily(refreshToken);
    if (family?.refreshTokens.at(-1) === refreshToken) family.refreshTokens.push(randomUUID());
    if (family?.refreshTokens.at(-2) === refreshToken) return this.createAuthResponse(family);
    this.revokeTokenFamily(refreshToken);
    throw new ApiError('unauthorized', 'refreshToken: is unknown or revoked');
  }

  revokeTokenFamily(refreshToken: string): void {
    this.findFamily(refreshToken)?.refreshTokens.splice(0);
  }

  authenticate(authorization = ''): FakeAccount {
    const account = this.accountsByAccessToken.get(authorization.replace('Bearer ', ''));
    if (account && !this.deletedAccounts.has(account)) return account;
    throw new ApiError('unauthorized', 'headers.authorization: is not a valid access token');
  }

  deleteAccount(account: FakeAccount): void {
    this.deletedAccounts.add(account);
  }

  expireAccessTokens(): void {
    this.accountsByAccessToken.clear();
  }

  expireRefreshTokens(): void {
    this.families = [];
  }

  private findFamily(refreshToken: string): TokenFamily | undefined {
    const family = this.families.find(({refreshTokens}) => refreshTokens.includes(refreshToken));
    if (!family || !this.deletedAccounts.has(family.account)) return family;
    if (!family.refreshTokens.slice(-2).includes(refreshToken)) return undefined;
    throw new ApiError('account_deleted', 'The account has been deleted');
  }

  private createAuthResponse({account, refreshTokens}: TokenFamily): AuthResponse {
    const accessToken = randomUUID();
    this.accountsByAccessToken.set(accessToken, account);
    return {accessToken, refreshToken: refreshTokens.at(-1)!, account: account.profile};
  }
}
