import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useShareNotice} from './useShareNotice';
import {createMapPoint} from '../../../core/geo/mapPoint';
import type {Session} from '../../Models/Session';
import type {StackNavigation} from '../../Navigators/Routes';
import {selectIsSignedIn} from '../../Stores/Account/Selectors';
import {shareSession, withdrawShare} from '../../Stores/MapSharing/Actions';
import {selectShareStatus, selectSharingFailure} from '../../Stores/MapSharing/Selectors';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';
import {PrimaryButton} from '../../Components/PrimaryButton';

export function SessionShareControl({session}: {session: Session}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation<StackNavigation>();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(state => selectShareStatus(state, session));
  const failureMessage = useAppSelector(selectSharingFailure);
  const {id: sessionId, cellId, mapPointId: pointId} = session;
  const point = cellId === null ? undefined : createMapPoint(cellId, session);
  const {requestShare, notice} = useShareNotice(() => dispatch(shareSession(sessionId)), point);

  function getHint() {
    if (cellId === null) return t('mapSharing.hints.sessionWithoutLocation');
    if (!isSignedIn) return t('mapSharing.hints.needsSignIn');
    if (status === 'private' || status === 'shared') return t('mapSharing.hints.available');
    if (!isOnline) return t('mapSharing.hints.offline');
    if (status === 'sharing' && session.syncState !== 'synced') return t('mapSharing.hints.waitingForSync');
    return failureMessage ?? t('mapSharing.hints.sending');
  }

  return (
    <InfoCard title={t('mapSharing.title')}>
      <AppText variant="bold" aria-live="polite">
        {t(`mapSharing.statuses.${status}`)}
      </AppText>
      <AppText variant="small" colour="secondaryText">
        {getHint()}
      </AppText>
      {status === 'shared' && cellId !== null && (
        <PrimaryButton
          variant="outlined"
          icon="map-outline"
          label={t('mapSharing.viewOnMap')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Map', params: {cellId}})}
        />
      )}
      {pointId === null ? (
        <PrimaryButton
          variant="outlined"
          icon="map-marker-radius-outline"
          label={t('mapSharing.share')}
          isDisabled={!isSignedIn || cellId === null}
          onPress={requestShare}
        />
      ) : (
        <PrimaryButton
          variant="outlined"
          icon="map-marker-off-outline"
          label={t('mapSharing.withdraw')}
          onPress={() => dispatch(withdrawShare({sessionId, pointId}))}
        />
      )}
      {notice}
    </InfoCard>
  );
}
