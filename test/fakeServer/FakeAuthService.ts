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
  private readonly familiesByAccessToken = new Map<string, TokenFamily>();
  private readonly familiesByPushToken = new Map<string, TokenFamily>();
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

  verifyAccessToken(authorization = ''): TokenFamily {
    const family = this.familiesByAccessToken.get(authorization.replace('Bearer ', ''));
    if (family && !this.deletedAccounts.has(family.account)) return family;
    throw new ApiError('unauthorized', 'headers.authorization: is not a valid access token');
  }

  listAccounts(): FakeAccount[] {
    return [...this.accountsByIdentity.values()].filter(account => !this.deletedAccounts.has(account));
  }

  savePushToken(family: TokenFamily, token: string): void {
    if (!this.isLiveFamily(family)) throw new ApiError('unauthorized', 'The sign-in has been revoked');
    this.familiesByPushToken.set(token, family);
  }

  deletePushToken(account: FakeAccount, token: string): void {
    if (this.familiesByPushToken.get(token)?.account === account) this.familiesByPushToken.delete(token);
  }

  listPushTokens(account: FakeAccount): string[] {
    return [...this.familiesByPushToken]
      .filter(([, family]) => family.account === account && this.isLiveFamily(family))
      .map(([token]) => token);
  }

  deleteAccount(account: FakeAccount): void {
    this.deletedAccounts.add(account);
  }

  expireAccessTokens(): void {
    this.familiesByAccessToken.clear();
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

  private isLiveFamily(family: TokenFamily): boolean {
    return (
      this.families.includes(family) && family.refreshTokens.length > 0 && !this.deletedAccounts.has(family.account)
    );
  }

  private createAuthResponse(family: TokenFamily): AuthResponse {
    const accessToken = randomUUID();
    this.familiesByAccessToken.set(accessToken, family);
    return {accessToken, refreshToken: family.refreshTokens.at(-1)!, account: family.account.profile};
  }
}
