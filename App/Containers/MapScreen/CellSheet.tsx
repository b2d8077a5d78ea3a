import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles, Sizes, usePalette} from '../../Theme';
import {classifyBand} from '../../../core/acoustics/bands';
import {getCellCentre} from '../../../core/geo/cell';
import {projectToScreen, unprojectFromScreen, type Viewport} from '../../../core/geo/viewport';
import {formatDateTime} from '../../Helpers/Formatting';
import type {AreaName} from '../../Stores/MapCache/InitialState';
import {selectPinnedCellIds} from '../../Stores/MapCache/Selectors';
import {setCamera, setSelectedCell} from '../../Stores/NoiseMap/Actions';
import {selectCellDetail, selectSelectedCell} from '../../Stores/NoiseMap/Selectors';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {IconButton} from '../../Components/IconButton';
import {LevelBadge} from '../../Components/LevelBadge';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {MapPanel} from './MapPanel';
import {PeriodLevels} from './PeriodLevels';

interface CellSheetProps {
  cellId: string;
  viewport: Viewport;
  onPin(areaName: AreaName, cellId: string): void;
}

export function CellSheet({cellId, viewport, onPin}: CellSheetProps) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const palette = usePalette();
  const detail = useAppSelector(selectCellDetail);
  const cell = useAppSelector(selectSelectedCell);
  const pinnedCellId = useAppSelector(selectPinnedCellIds).A;
  const isSecondArea = pinnedCellId !== null && pinnedCellId !== cellId;
  const closeSheet = () => dispatch(setSelectedCell(null));
  const retryAction = {label: t('common.retry'), onPress: () => dispatch(setSelectedCell(cellId))};

  function keepCellVisible(sheetHeight: number) {
    const {y} = projectToScreen(viewport, getCellCentre(cellId));
    const overlap = y + Sizes.touchTarget - (viewport.height - sheetHeight);
    if (overlap <= 0 || y > viewport.height) return;
    const centre = unprojectFromScreen(viewport, {x: viewport.width / 2, y: viewport.height / 2 + overlap});
    dispatch(setCamera({...centre, zoom: viewport.zoom}));
  }

  return (
    <MapPanel label={t('map.sheet.label')} onDismiss={closeSheet} onHeightChange={keepCellVisible}>
      <View style={CommonStyles.row}>
        {cell && <LevelBadge levelDb={cell.avgDb} />}
        <View style={CommonStyles.fill}>
          <AppText role="heading" variant="heading">
            {cell
              ? t(`bands.${classifyBand(cell.avgDb)}`)
              : t(detail.status === 'empty' ? 'map.noReadings' : 'map.sheet.label')}
          </AppText>
          {cell && (
            <AppText variant="small" colour="secondaryText">
              {t(`map.sheet.averages.${cell.period}`)}
            </AppText>
          )}
        </View>
        <IconButton icon="close" colour="secondaryText" label={t('common.close')} onPress={closeSheet} />
      </View>
      {cell && (
        <View style={CommonStyles.wrappingRow}>
          {cell.isCountKnown && (
            <AppText variant="smallBold">
              {cell.count === null ? t('map.sheet.fewReadings') : t('map.sheet.readings', {readingCount: cell.count})}
            </AppText>
          )}
          <AppText variant="small">{t('map.sheet.latest', {time: formatDateTime(Date.parse(cell.lastAt))})}</AppText>
        </View>
      )}
      {detail.status === 'ready' && <PeriodLevels periods={detail.cell.periods} />}
      {detail.status === 'empty' && <AppText variant="small">{t('map.sheet.empty')}</AppText>}
      {detail.status === 'failed' && <Banner severity="warning" message={t('map.sheet.failed')} action={retryAction} />}
      {detail.status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.link} style={CommonStyles.touchTarget} />
      )}
      <PrimaryButton
        variant="outlined"
        icon="scale-balance"
        label={t(isSecondArea ? 'map.sheet.compare' : 'map.sheet.pin')}
        onPress={() => onPin(isSecondArea ? 'B' : 'A', cellId)}
      />
    </MapPanel>
  );
}
