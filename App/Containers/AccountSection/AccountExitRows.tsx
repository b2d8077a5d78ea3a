import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {openAccountDialog, requestSignOut} from '../../Stores/Account/Actions';
import {selectAccountState, selectIsSignedIn} from '../../Stores/Account/Selectors';
import {selectHasUnsyncedData} from '../../Stores/Sync/Selectors';
import {ListRow} from '../../Components/ListRow';

export function AccountExitRows() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasUnsyncedData = useAppSelector(selectHasUnsyncedData);
  const {runningOperation} = useAppSelector(selectAccountState);
  if (!isSignedIn) return null;
  return (
    <View>
      <ListRow
        icon="logout"
        title={t(runningOperation === 'signOut' ? 'account.signOut.running' : 'account.signOut.title')}
        isDisabled={runningOperation !== null}
        onPress={() => dispatch(hasUnsyncedData ? openAccountDialog('signOut') : requestSignOut())}
      />
      <ListRow
        icon="account-remove-outline"
        title={t('account.deletion.title')}
        isDestructive
        isDisabled={runningOperation !== null}
        onPress={() => dispatch(openAccountDialog('deletion'))}
      />
    </View>
  );
}
