import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {Basemap} from '../../Services/MapViewProps';
import {refreshMap} from '../../Stores/NoiseMap/Actions';
import {selectCellsStatus, selectClusters} from '../../Stores/NoiseMap/Selectors';
import {Banner} from '../../Components/Banner';

/** A normal start of the map SDK must not flash the offline banner. */
const SDK_LOAD_TIMEOUT_MS = 3000;

export function MapNotice({basemap}: {basemap: Basemap | null}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useAppSelector(selectCellsStatus);
  const isEmpty = useAppSelector(state => selectClusters(state).length === 0);
  const [hasTimedOut, setTimedOut] = useState(false);

  useEffect(() => {
    if (basemap !== null) return;
    const timer = setTimeout(() => setTimedOut(true), SDK_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [basemap]);

  if (status === 'unavailable' || (basemap === null && hasTimedOut)) {
    const action = {label: t('common.retry'), onPress: () => dispatch(refreshMap())};
    return <Banner severity="warning" icon="cloud-off-outline" message={t('map.unavailable')} action={action} />;
  }
  if (status === 'ready' && isEmpty) return <Banner message={t('map.empty')} />;
  return null;
}
