import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useMapTheme} from '../../Theme/MapTheme';
import {useStyles} from './MapScreenStyle';
import {AREA_RADIUS_M} from '../../../core/geo/areaLevel';
import {getCircleBounds} from '../../../core/geo/distance';
import {projectToScreen, type Viewport} from '../../../core/geo/viewport';
import type {AreaName} from '../../Stores/MapCache/InitialState';
import {AppText} from '../../Components/AppText';
import {IconButton} from '../../Components/IconButton';
import {MarkerIcon} from '../../Components/MarkerIcon';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {MapPanel} from './MapPanel';

/** Stays at the centre of the view while the map moves under it. */
export function AreaPickerTarget({areaName, viewport}: {areaName: AreaName; viewport: Viewport}) {
  const styles = useStyles();
  const theme = useMapTheme();
  const {east} = getCircleBounds(viewport, AREA_RADIUS_M);
  const radius = projectToScreen(viewport, {lat: viewport.lat, lon: east}).x - viewport.width / 2;
  const circleStyle = {width: 2 * radius, height: 2 * radius, borderRadius: radius, backgroundColor: theme.areaFill};
  return (
    <View aria-hidden style={styles.pickerTarget}>
      <View style={[styles.pickerCircle, circleStyle]} />
      <MarkerIcon appearance={{kind: 'pin', areaName}} />
    </View>
  );
}

interface AreaPickerPanelProps {
  areaName: AreaName;
  onConfirm(): void;
  onCancel(): void;
}

export function AreaPickerPanel({areaName, onConfirm, onCancel}: AreaPickerPanelProps) {
  const {t} = useTranslation();
  return (
    <MapPanel label={t('compareAreas.chooseArea', {areaName})} onDismiss={onCancel}>
      <View style={CommonStyles.row}>
        <AppText variant="small" style={CommonStyles.fill}>
          {t('map.picker.hint')}
        </AppText>
        <IconButton icon="close" colour="secondaryText" label={t('common.cancel')} onPress={onCancel} />
      </View>
      <PrimaryButton icon="map-marker-outline" label={t('map.picker.confirm', {areaName})} onPress={onConfirm} />
    </MapPanel>
  );
}
