import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {CommonStyles, usePalette} from '../../Theme';
import {useMapTheme} from '../../Theme/MapTheme';
import {useStyles} from './MapScreenStyle';
import {MAX_ZOOM, MIN_ZOOM} from '../../../core/geo/viewport';
import {IconButton} from '../../Components/IconButton';

interface MapControlsProps {
  zoom: number;
  isLocating: boolean;
  onZoomChange(zoom: number): void;
  onLocate(): void;
}

export function MapControls({zoom, isLocating, onZoomChange, onLocate}: MapControlsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const groupStyle = [styles.controlGroup, {boxShadow: useMapTheme().shadow}];
  return (
    <View style={styles.controls}>
      <View style={groupStyle}>
        <IconButton
          icon="plus"
          label={t('map.zoomIn')}
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => onZoomChange(zoom + 1)}
        />
        <IconButton
          icon="minus"
          label={t('map.zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => onZoomChange(zoom - 1)}
        />
      </View>
      <View style={groupStyle}>
        {isLocating ? (
          <ActivityIndicator aria-label={t('map.locating')} color={palette.link} style={CommonStyles.touchTarget} />
        ) : (
          <IconButton icon="crosshairs-gps" label={t('map.myLocation')} onPress={onLocate} />
        )}
      </View>
    </View>
  );
}
