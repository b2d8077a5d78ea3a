import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {formatLevel, formatLevelWithUnit} from '../../Helpers/Formatting';
import type {LevelSeries} from '../../../core/acoustics/levelSeries';
import {computeIndicators} from '../../../core/acoustics/percentiles';
import {Banner} from '../../Components/Banner';
import {InfoCard} from '../../Components/InfoCard';
import {ExplainedRow} from './ExplainedRow';

export function IndicatorsCard({series}: {series: LevelSeries}) {
  const {t} = useTranslation();
  const indicators = useMemo(() => computeIndicators(series), [series]);
  return (
    <InfoCard title={t('indicators.title')}>
      {(['la10Db', 'la50Db', 'la90Db'] as const).map(name => (
        <ExplainedRow
          key={name}
          label={t(`indicators.${name}`)}
          value={formatLevelWithUnit(indicators[name])}
          explanation={t(`indicators.${name}Explanation`)}
        />
      ))}
      <ExplainedRow
        label={t('indicators.lceqDb')}
        value={t('indicators.cWeightedLevel', {level: formatLevel(indicators.lceqDb)})}
        explanation={t('indicators.lceqDbExplanation')}
      />
      {indicators.isBassHeavy && <Banner icon="speaker" message={t('indicators.bassHeavy')} />}
    </InfoCard>
  );
}
