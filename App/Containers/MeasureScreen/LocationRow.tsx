import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationStatus} from '../../Stores/Measurement/Selectors';
import {openSystemSettings, requestPermission} from '../../Stores/Permissions/Actions';
import {selectPermissionStatus} from '../../Stores/Permissions/Selectors';
import {ListRow} from '../../Components/ListRow';

export function LocationRow() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const permissionStatus = useAppSelector(state => selectPermissionStatus(state, 'location'));
  const locationStatus = useAppSelector(selectLocationStatus);
  switch (permissionStatus) {
    case 'denied':
      return (
        <ListRow
          icon="map-marker-plus-outline"
          title={t('measure.location.add')}
          subtitle={t('measure.location.optional')}
          onPress={() => dispatch(requestPermission('location'))}
        />
      );
    case 'blocked':
      return (
        <ListRow
          icon="map-marker-off-outline"
          title={t('measure.location.off')}
          subtitle={t('measure.location.blocked')}
          onPress={() => dispatch(openSystemSettings())}
        />
      );
    case 'granted':
      return (
        <ListRow
          icon="map-marker-outline"
          title={t('measure.location.on')}
          subtitle={t(`measure.location.${locationStatus}`)}
        />
      );
  }
}
