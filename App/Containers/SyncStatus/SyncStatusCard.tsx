import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useSyncStatus} from './useSyncStatus';
import {CommonStyles} from '../../Theme';
import {formatDateTime} from '../../Helpers/Formatting';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {updateSettings} from '../../Stores/Settings/Actions';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {requestSync} from '../../Stores/Sync/Actions';
import {selectSyncState} from '../../Stores/Sync/Selectors';
import {AppText} from '../../Components/AppText';
import {Icon} from '../../Components/Icon';
import {InfoCard} from '../../Components/InfoCard';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ProgressBar} from '../../Components/ProgressBar';
import {ToggleRow} from '../../Components/ToggleRow';

export function SyncStatusCard() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {progress, summary} = useAppSelector(selectSyncState);
  const isOnline = useAppSelector(selectIsOnline);
  const isMeteredUploadAllowed = useAppSelector(state => selectSettings(state).isMeteredUploadAllowed);
  const {icon, message, cause, details = [], fraction, hasFailed} = useSyncStatus();
  const lastSyncText =
    summary.lastSyncedAt !== null && t('sync.lastSynced', {time: formatDateTime(summary.lastSyncedAt)});
  const detailText = [cause, ...details, lastSyncText].filter(Boolean).join('\n');
  return (
    <View>
      <InfoCard title={t('sync.title')}>
        <View style={CommonStyles.row}>
          <Icon name={icon} colour={hasFailed ? 'warning' : 'link'} />
          <View accessible style={CommonStyles.fill}>
            <AppText testID="sync-status">{message}</AppText>
            {detailText !== '' && (
              <AppText variant="small" colour="secondaryText">
                {detailText}
              </AppText>
            )}
          </View>
        </View>
        {fraction !== undefined && <ProgressBar label={t('sync.progress')} progress={fraction} />}
        <PrimaryButton
          label={t(hasFailed ? 'common.retry' : 'sync.syncNow')}
          variant="outlined"
          isBusy={progress !== null}
          isDisabled={!isOnline}
          onPress={() => dispatch(requestSync())}
        />
      </InfoCard>
      <ToggleRow
        icon="signal-cellular-3"
        title={t('sync.meteredUpload')}
        subtitle={t(isMeteredUploadAllowed ? 'sync.meteredUploadOn' : 'sync.meteredUploadOff')}
        isChecked={isMeteredUploadAllowed}
        onChange={isChecked => dispatch(updateSettings({isMeteredUploadAllowed: isChecked}))}
      />
    </View>
  );
}
