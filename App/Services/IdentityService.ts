import type {ComponentType} from 'react';

import type {IdentityProvider} from '../../core/contracts/enums';

export interface IdentityCredential {
  identityToken: string;
  authorizationCode?: string;
}

export interface SignInButtonProps {
  provider: IdentityProvider;
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

/** Each sign-in method resolves to null when the user cancels. */
export interface IdentityService {
  signInWithGoogle(): Promise<IdentityCredential | null>;
  /** `nonce` is the raw server nonce; the identity token carries its SHA-256 hex. */
  signInWithApple(nonce: string): Promise<IdentityCredential | null>;
  /** Clears the provider's cached account so that the next sign-in offers a choice. */
  signOut(): Promise<void>;
  /** The provider's standard button. */
  SignInButton: ComponentType<SignInButtonProps>;
}
