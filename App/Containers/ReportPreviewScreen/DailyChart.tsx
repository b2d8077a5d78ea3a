import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {CommonStyles, Typography, usePalette} from '../../Theme';
import {DAILY_CHART_HEIGHT, MIN_DAY_COLUMN_WIDTH, useStyles} from './ReportPreviewScreenStyle';
import {formatLevel} from '../../Helpers/Formatting';
import type {DailyLevel} from '../../../core/report/calendarLevels';
import {renderDailyChart, splitIntoCharts} from '../../../core/report/dailyChart';
import {documentText} from '../../Services/Report/DocumentText';
import {AppText} from '../../Components/AppText';
import {IconButton} from '../../Components/IconButton';
import {SectionLabel} from '../../Components/SectionLabel';

export function DailyChart({dailyLevels}: {dailyLevels: DailyLevel[]}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [chartIndex, setChartIndex] = useState(0);
  const {formatDay} = documentText;
  const charts = splitIntoCharts(dailyLevels, Math.max(1, Math.floor(width / MIN_DAY_COLUMN_WIDTH) - 1));
  const days = charts[Math.min(chartIndex, charts.length - 1)];
  const dayLabels = days.map(({dayNumber, avgLeqDb, maxDb}) =>
    t('report.dailyChart.day', {
      date: formatDay(dayNumber, 'D MMMM'),
      average: formatLevel(avgLeqDb),
      max: formatLevel(maxDb),
    }),
  );
  const chartStyle = {...Typography.caption, width, height: DAILY_CHART_HEIGHT, colours: palette, formatDay};
  return (
    <View>
      <View style={CommonStyles.row}>
        <View style={CommonStyles.fill}>
          <SectionLabel>{t('report.dailyChart.title')}</SectionLabel>
        </View>
        {width > 0 && charts.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('report.dailyChart.earlier')}
              isDisabled={chartIndex === 0}
              onPress={() => setChartIndex(chartIndex - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('report.dailyChart.later')}
              isDisabled={chartIndex >= charts.length - 1}
              onPress={() => setChartIndex(chartIndex + 1)}
            />
          </>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={dayLabels.join(' ')}
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <SvgXml xml={renderDailyChart(days, chartStyle).source} />}
      </View>
      <AppText variant="small" colour="secondaryText">
        {t('report.dailyChart.explanation')}
      </AppText>
    </View>
  );
}
