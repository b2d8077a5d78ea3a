import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View, type LayoutChangeEvent} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles, usePalette} from '../../Theme';
import {useStyles} from './MapScreenStyle';
import {computeCellId} from '../../../core/geo/cell';
import {PERIOD_FILTERS} from '../../../core/geo/periods';
import type {TabScreenProps} from '../../Navigators/Routes';
import type {Basemap} from '../../Services/MapViewProps';
import {setPeriod, setPinnedCell} from '../../Stores/MapCache/Actions';
import type {AreaName} from '../../Stores/MapCache/InitialState';
import {selectPeriod} from '../../Stores/MapCache/Selectors';
import * as MapActions from '../../Stores/NoiseMap/Actions';
import {
  selectCellsStatus,
  selectIsLocating,
  selectPickingAreaName,
  selectSelectedCellId,
  selectViewport,
} from '../../Stores/NoiseMap/Selectors';
import {showToast} from '../../Stores/Runtime/Actions';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {IconButton} from '../../Components/IconButton';
import type {PopupMenuItem} from '../../Components/PopupMenu';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {AreaPickerPanel, AreaPickerTarget} from './AreaPicker';
import {CellSheet} from './CellSheet';
import {MapAttribution} from './MapAttribution';
import {MapCanvas} from './MapCanvas';
import {MapControls} from './MapControls';
import {MapLegend} from './MapLegend';
import {MapNotice} from './MapNotice';

export function MapScreen({navigation, route}: TabScreenProps<'Map'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const palette = usePalette();
  const viewport = useAppSelector(selectViewport);
  const period = useAppSelector(selectPeriod);
  const isLoading = useAppSelector(selectCellsStatus) === 'loading';
  const isLocating = useAppSelector(selectIsLocating);
  const selectedCellId = useAppSelector(selectSelectedCellId);
  const pickingAreaName = useAppSelector(selectPickingAreaName);
  const [basemap, setBasemap] = useState<Basemap | null>(null);
  const openComparison = () => navigation.navigate('CompareAreas');
  const menuItems: PopupMenuItem[] = [
    {label: t('compareAreas.title'), icon: 'scale-balance', onSelect: openComparison},
    {label: t('map.refresh'), icon: 'refresh', onSelect: () => dispatch(MapActions.refreshMap())},
  ];

  const requestedCellId = route.params?.cellId;
  useEffect(() => {
    if (!requestedCellId) return;
    dispatch(MapActions.showCell(requestedCellId));
    navigation.setParams({cellId: undefined});
  }, [dispatch, navigation, requestedCellId]);

  useFocusEffect(
    useCallback(() => {
      dispatch(MapActions.openMap());
      return () => void dispatch(MapActions.closeMap());
    }, [dispatch]),
  );

  function reportSize({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden tab has no size.
    if (layout.width > 0) dispatch(MapActions.setViewSize({width: layout.width, height: layout.height}));
  }

  function pinArea(areaName: AreaName, cellId: string) {
    dispatch(setPinnedCell({areaName, cellId}));
    if (pickingAreaName || areaName === 'B') openComparison();
    else dispatch(showToast({severity: 'success', message: t('map.sheet.pinned')}));
  }

  return (
    <ScreenLayout title={t('map.title')} isScrollable={false} menuItems={menuItems}>
      <View style={styles.filters}>
        <View style={CommonStyles.fill}>
          <ChoiceChips
            label={t('map.periodFilter')}
            options={PERIOD_FILTERS.map(value => ({value, label: t(`map.periods.${value}`)}))}
            selectedValue={period}
            onSelect={value => dispatch(setPeriod(value))}
          />
        </View>
        <IconButton icon="scale-balance" label={t('compareAreas.title')} onPress={openComparison} />
      </View>
      <View testID="map-container" style={styles.map} onLayout={reportSize}>
        {viewport && <MapCanvas viewport={viewport} basemap={basemap} onLoad={setBasemap} />}
        {viewport && pickingAreaName && <AreaPickerTarget areaName={pickingAreaName} viewport={viewport} />}
        {viewport && (
          <View style={styles.overlay}>
            {isLoading && (
              <ActivityIndicator aria-label={t('common.loading')} color={palette.link} style={styles.spinner} />
            )}
            <View style={styles.notice}>{!selectedCellId && !pickingAreaName && <MapNotice basemap={basemap} />}</View>
            <View style={styles.middle}>
              <MapAttribution basemap={basemap} onOpenLink={url => dispatch(MapActions.openAttributionLink(url))} />
              {!selectedCellId && (
                <MapControls
                  zoom={viewport.zoom}
                  isLocating={isLocating}
                  onZoomChange={zoom => dispatch(MapActions.setCamera({...viewport, zoom}))}
                  onLocate={() => dispatch(MapActions.locateUser())}
                />
              )}
            </View>
            {selectedCellId && <CellSheet cellId={selectedCellId} viewport={viewport} onPin={pinArea} />}
            {pickingAreaName && (
              <AreaPickerPanel
                areaName={pickingAreaName}
                onConfirm={() => pinArea(pickingAreaName, computeCellId(viewport))}
                onCancel={() => dispatch(MapActions.setPickingArea(null))}
              />
            )}
            {!selectedCellId && !pickingAreaName && <MapLegend />}
          </View>
        )}
      </View>
    </ScreenLayout>
  );
}
