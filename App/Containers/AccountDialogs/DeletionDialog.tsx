import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {closeAccountDialog, requestAccountDeletion} from '../../Stores/Account/Actions';
import {selectAccountState} from '../../Stores/Account/Selectors';
import {Banner} from '../../Components/Banner';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {TextField} from '../../Components/TextField';

export function DeletionDialog() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runningOperation, errorMessage} = useAppSelector(selectAccountState);
  const [isFinalStep, setIsFinalStep] = useState(false);
  const [typedText, setTypedText] = useState('');
  const closeDialog = () => dispatch(closeAccountDialog());

  if (!isFinalStep) {
    return (
      <ConfirmationModal
        title={t('account.deletion.question')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.continue')}
        isDestructive
        onConfirm={() => setIsFinalStep(true)}
        onCancel={closeDialog}
      />
    );
  }

  const keyword = t('account.deletion.keyword');
  const isConfirmed = typedText.trim() === keyword;
  const hasCaseMismatch = !isConfirmed && typedText.trim().toUpperCase() === keyword;
  return (
    <ConfirmationModal
      title={t('account.deletion.finalQuestion')}
      confirmLabel={t('account.deletion.confirm')}
      isDestructive
      isConfirmDisabled={!isConfirmed}
      isBusy={runningOperation !== null}
      onConfirm={() => dispatch(requestAccountDeletion())}
      onCancel={closeDialog}
    >
      <TextField
        label={t('account.deletion.fieldLabel')}
        value={typedText}
        errorMessage={hasCaseMismatch ? t('account.deletion.capitalsHint') : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onChangeText={setTypedText}
      />
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
    </ConfirmationModal>
  );
}
