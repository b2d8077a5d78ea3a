import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {formatGuestDataCounts} from '../AccountSection/GuestDataSummary';
import {closeAccountDialog, requestGuestMove} from '../../Stores/Account/Actions';
import {selectAccountState} from '../../Stores/Account/Selectors';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {CentredModal} from '../../Components/CentredModal';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ProgressBar} from '../../Components/ProgressBar';
import {SignInButtons} from '../AccountSection/SignInButtons';

/** Both steps share one modal, since iOS cannot present a modal while another is leaving. */
export function SignInDialog({step}: {step: 'signIn' | 'guestMove'}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runningOperation, errorMessage, guestDataCounts, guestMoveProgress} = useAppSelector(selectAccountState);
  const isBusy = runningOperation !== null;
  const closeDialog = () => !isBusy && dispatch(closeAccountDialog());

  return (
    <CentredModal
      title={t(`account.${step}.title`)}
      onDismiss={closeDialog}
      buttons={
        <>
          {step === 'guestMove' && (
            <PrimaryButton
              label={t('account.guestMove.confirm')}
              isBusy={isBusy}
              onPress={() => dispatch(requestGuestMove())}
            />
          )}
          <PrimaryButton
            label={t(`account.${step}.decline`)}
            variant="outlined"
            isDisabled={isBusy}
            onPress={closeDialog}
          />
        </>
      }
    >
      {step === 'guestMove' && guestDataCounts && (
        <AppText variant="bold">{formatGuestDataCounts(guestDataCounts)}</AppText>
      )}
      <AppText>{t(step === 'guestMove' ? 'account.guestMove.message' : 'account.guestExplanation')}</AppText>
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      {runningOperation === 'guestMove' && (
        <ProgressBar label={t('account.guestMove.progress')} progress={guestMoveProgress} />
      )}
      {step === 'signIn' && <SignInButtons />}
    </CentredModal>
  );
}
