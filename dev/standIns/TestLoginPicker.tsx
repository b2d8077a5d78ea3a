import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '../../App/Components/AppText';
import {CentredModal} from '../../App/Components/CentredModal';
import {LinkButton} from '../../App/Components/LinkButton';
import {ListRow} from '../../App/Components/ListRow';
import {PrimaryButton} from '../../App/Components/PrimaryButton';
import {TextField} from '../../App/Components/TextField';
import type {IdentityProvider} from '../../core/contracts/enums';
import {countCharacters} from '../../core/contracts/text';
import {MAX_SUBJECT_LENGTH, MEMBER_SUBJECTS, MODERATOR_LOGIN} from './testLogins';

interface TestLoginPickerProps {
  provider: IdentityProvider;
  onSelect(subject: string): void;
  onDismiss(): void;
}

export function TestLoginPicker({provider, onSelect, onDismiss}: TestLoginPickerProps) {
  const [typedSubject, setTypedSubject] = useState('');
  const characterCount = countCharacters(typedSubject);
  const isValid = characterCount > 0 && characterCount <= MAX_SUBJECT_LENGTH;
  const submitTypedSubject = () => isValid && onSelect(typedSubject.trim());
  return (
    <CentredModal title="Choose a test login" onDismiss={onDismiss}>
      <AppText variant="small" colour="secondaryText">
        Only the development server accepts these. The same name always opens the same account.
      </AppText>
      <View>
        {MEMBER_SUBJECTS.map(subject => (
          <ListRow key={subject} icon="account-outline" title={subject} onPress={() => onSelect(subject)} />
        ))}
        {provider === MODERATOR_LOGIN.provider && (
          <ListRow
            icon="shield-account-outline"
            title={MODERATOR_LOGIN.subject}
            onPress={() => onSelect(MODERATOR_LOGIN.subject)}
          />
        )}
      </View>
      <TextField
        label="Another name"
        value={typedSubject}
        autoCapitalize="none"
        errorMessage={characterCount > MAX_SUBJECT_LENGTH ? `Use at most ${MAX_SUBJECT_LENGTH} characters` : null}
        onChangeText={setTypedSubject}
        onSubmitEditing={submitTypedSubject}
      />
      <View>
        <PrimaryButton label="Continue" isDisabled={!isValid} onPress={submitTypedSubject} />
        <LinkButton label="Cancel" onPress={onDismiss} />
      </View>
    </CentredModal>
  );
}
