import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useSyncStatus} from './useSyncStatus';
import {CommonStyles} from '../../Theme';
import {requestSync} from '../../Stores/Sync/Actions';
import {selectIsSyncIncomplete} from '../../Stores/Sync/Selectors';
import {Banner} from '../../Components/Banner';
import {ProgressBar} from '../../Components/ProgressBar';

/** Renders nothing for a guest, or when everything is synced. */
export function SyncStatusBanner() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isSyncIncomplete = useAppSelector(selectIsSyncIncomplete);
  const {icon, message, cause, fraction, hasFailed} = useSyncStatus();
  if (!isSyncIncomplete) return null;
  return (
    <View testID="sync-banner" style={CommonStyles.stack}>
      <Banner
        icon={icon}
        message={cause ? `${message} ${cause}` : message}
        severity={hasFailed ? 'warning' : 'info'}
        action={hasFailed ? {label: t('common.retry'), onPress: () => dispatch(requestSync())} : undefined}
      />
      {fraction !== undefined && <ProgressBar label={t('sync.progress')} progress={fraction} />}
    </View>
  );
}
