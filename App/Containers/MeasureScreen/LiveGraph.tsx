import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {useAppSelector} from '../../Stores/Hooks';
import {LIVE_GRAPH_HEIGHT_RATIO} from './MeasureScreenStyle';
import {formatLevel} from '../../Helpers/Formatting';
import {i18n} from '../../Localization';
import {LIVE_GRAPH_DURATION_SEC} from '../../Models/Measurement';
import {selectRecentLevels} from '../../Stores/Measurement/Selectors';
import {LevelChart} from '../../Components/LevelChart/LevelChart';

function formatTimeTick(offsetSec: number) {
  const ageSec = LIVE_GRAPH_DURATION_SEC - offsetSec;
  return ageSec === 0 ? i18n.t('measure.graph.now') : i18n.t('measure.graph.secondsAgo', {ageSec});
}

export function LiveGraph() {
  const {t} = useTranslation();
  const levels = useAppSelector(selectRecentLevels);
  const height = Math.round(useWindowDimensions().height * LIVE_GRAPH_HEIGHT_RATIO);
  const label =
    levels.length === 0
      ? t('measure.graph.emptyLabel')
      : t('measure.graph.label', {
          min: formatLevel(Math.min(...levels) / 10),
          max: formatLevel(Math.max(...levels) / 10),
        });
  return (
    <LevelChart
      label={label}
      levels={levels}
      durationSec={LIVE_GRAPH_DURATION_SEC}
      height={height}
      formatTimeTick={formatTimeTick}
    />
  );
}
