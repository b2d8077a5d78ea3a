import {useState} from 'react';

import {PrimaryButton} from '../../App/Components/PrimaryButton';
import type {IdentityCredential, IdentityService, SignInButtonProps} from '../../App/Services/IdentityService';
import type {IdentityProvider} from '../../core/contracts/enums';
import {TestLoginPicker} from './TestLoginPicker';
import {IDENTITY_TOKEN_PATH, MEMBER_SUBJECTS} from './testLogins';

export interface TestLoginIdentity extends IdentityService {
  selectSubject(subject: string): void;
}

/** Stands in for Google and Apple: the button asks for a test login, and the development server signs its token. */
export function createTestLoginIdentity(apiBaseUrl: string): TestLoginIdentity {
  let selectedSubject = MEMBER_SUBJECTS[0];

  function selectSubject(subject: string) {
    selectedSubject = subject;
  }

  async function fetchCredential(provider: IdentityProvider): Promise<IdentityCredential> {
    const response = await fetch(apiBaseUrl + IDENTITY_TOKEN_PATH, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({provider, subject: selectedSubject}),
    });
    if (!response.ok) throw new Error(`${IDENTITY_TOKEN_PATH} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as IdentityCredential;
  }

  // The picker is the button's child, since iOS presents a modal over another only when they are nested.
  function SignInButton({provider, label, isDisabled, onPress}: SignInButtonProps) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
      <>
        <PrimaryButton
          variant="outlined"
          icon={provider}
          label={label}
          isDisabled={isDisabled}
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <TestLoginPicker
            provider={provider}
            onDismiss={() => setIsPickerOpen(false)}
            onSelect={subject => {
              selectSubject(subject);
              setIsPickerOpen(false);
              onPress();
            }}
          />
        )}
      </>
    );
  }

  return {
    selectSubject,
    signInWithGoogle: () => fetchCredential('google'),
    signInWithApple: () => fetchCredential('apple'),
    signOut: async () => undefined,
    SignInButton,
  };
}
