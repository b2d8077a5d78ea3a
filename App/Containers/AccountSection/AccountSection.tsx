import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {formatDate} from '../../Helpers/Formatting';
import {formatGuestDataCounts} from './GuestDataSummary';
import {openAccountDialog} from '../../Stores/Account/Actions';
import {selectAccount, selectAccountState} from '../../Stores/Account/Selectors';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {ListRow} from '../../Components/ListRow';
import {SyncStatusCard} from '../SyncStatus/SyncStatusCard';
import {SignInButtons} from './SignInButtons';

export function AccountSection() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const account = useAppSelector(selectAccount);
  const guestDataCounts = useAppSelector(state => selectAccountState(state).guestDataCounts);

  if (!account) {
    return (
      <InfoCard title={t('account.title')}>
        <AppText variant="small">{t('account.guestExplanation')}</AppText>
        <SignInButtons />
      </InfoCard>
    );
  }
  return (
    <>
      <InfoCard title={t('account.title')}>
        <InfoRow label={t('account.providerLabel')} value={t(`account.providers.${account.provider}`)} />
        <InfoRow label={t('account.memberSince')} value={formatDate(Date.parse(account.createdAt))} />
        {account.role === 'moderator' && <InfoRow label={t('account.roleLabel')} value={t('account.moderator')} />}
      </InfoCard>
      {guestDataCounts && (
        <ListRow
          icon="account-arrow-left-outline"
          title={t('account.guestMove.rowTitle')}
          subtitle={t('account.guestMove.rowSubtitle', {items: formatGuestDataCounts(guestDataCounts)})}
          onPress={() => dispatch(openAccountDialog('guestMove'))}
        />
      )}
      <SyncStatusCard />
    </>
  );
}
