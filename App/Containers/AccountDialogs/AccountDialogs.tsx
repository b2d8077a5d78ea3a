import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {closeAccountDialog, requestSignOut} from '../../Stores/Account/Actions';
import {selectAccountState} from '../../Stores/Account/Selectors';
import {Banner} from '../../Components/Banner';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {DeletionDialog} from './DeletionDialog';
import {SignInDialog} from './SignInDialog';

export function AccountDialogs() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {dialog, runningOperation, errorMessage} = useAppSelector(selectAccountState);

  if (dialog === null) return null;
  if (dialog === 'deletion') return <DeletionDialog />;
  if (dialog !== 'signOut') return <SignInDialog step={dialog} />;
  return (
    <ConfirmationModal
      title={t('account.signOut.question')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.confirm')}
      isBusy={runningOperation !== null}
      onConfirm={() => dispatch(requestSignOut())}
      onCancel={() => dispatch(closeAccountDialog())}
    >
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
    </ConfirmationModal>
  );
}
