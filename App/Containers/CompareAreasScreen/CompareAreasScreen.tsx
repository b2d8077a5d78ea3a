import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useStyles} from './CompareAreasScreenStyle';
import {AREA_RADIUS_M} from '../../../core/geo/areaLevel';
import type {StackScreenProps} from '../../Navigators/Routes';
import {setPinnedCell} from '../../Stores/MapCache/Actions';
import {AREA_NAMES, type AreaName} from '../../Stores/MapCache/InitialState';
import {selectPinnedCellIds} from '../../Stores/MapCache/Selectors';
import {loadComparison, setPickingArea} from '../../Stores/NoiseMap/Actions';
import {selectComparison} from '../../Stores/NoiseMap/Selectors';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {AppText} from '../../Components/AppText';
import {LinkButton} from '../../Components/LinkButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, LoadingView, StatusView} from '../../Components/StatusView';
import {AreaPinButton} from './AreaPinButton';
import {PeriodCard} from './PeriodCard';

function ComparisonResult() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const comparison = useAppSelector(selectComparison);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => void dispatch(loadComparison()), [dispatch, isOnline]);

  if (comparison.status === 'loading') return <LoadingView />;
  if (comparison.status === 'failed') {
    return <ErrorView message={comparison.message} onRetry={() => dispatch(loadComparison())} />;
  }
  return (
    <>
      {comparison.periods.map(periodComparison => (
        <PeriodCard key={periodComparison.period} comparison={periodComparison} />
      ))}
      <AppText variant="small" colour="secondaryText">
        {t('compareAreas.method', {radiusM: AREA_RADIUS_M})}
      </AppText>
    </>
  );
}

export function CompareAreasScreen({navigation}: StackScreenProps<'CompareAreas'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const pinnedCellIds = useAppSelector(selectPinnedCellIds);

  function chooseArea(areaName: AreaName) {
    dispatch(setPickingArea(areaName));
    navigation.popTo('Tabs', {screen: 'Map'});
  }

  const removePins = () => AREA_NAMES.forEach(areaName => dispatch(setPinnedCell({areaName, cellId: null})));

  return (
    <ScreenLayout title={t('compareAreas.title')} onBack={navigation.goBack}>
      <View style={styles.columns}>
        {AREA_NAMES.map(name => (
          <AreaPinButton key={name} areaName={name} cellId={pinnedCellIds[name]} onPress={() => chooseArea(name)} />
        ))}
      </View>
      {pinnedCellIds.A && pinnedCellIds.B ? (
        <ComparisonResult />
      ) : (
        <StatusView
          icon="home-search-outline"
          title={t('compareAreas.emptyTitle')}
          message={t('compareAreas.introduction')}
        />
      )}
      {(pinnedCellIds.A ?? pinnedCellIds.B) !== null && (
        <LinkButton label={t('compareAreas.clear')} onPress={removePins} />
      )}
    </ScreenLayout>
  );
}
