import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useVisibleRows} from '../../Helpers/useVisibleRows';
import {CommonStyles, usePalette} from '../../Theme';
import {MAX_CELL_FONT_SCALE, useStyles} from './ReportPreviewScreenStyle';
import {formatDateTime, formatDuration, formatLevel, formatOffset} from '../../Helpers/Formatting';
import {joinDetails} from '../../Helpers/SessionFormatting';
import type {ReportSession} from '../../../core/report/reportTypes';
import {AppText} from '../../Components/AppText';
import {LinkButton} from '../../Components/LinkButton';
import {SectionLabel} from '../../Components/SectionLabel';

const LEVEL_COLUMNS = ['avgLeqDb', 'maxDb', 'minDb'] as const;
const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 50;

function SessionTableRow({session}: {session: ReportSession}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const start = formatDateTime(session.startedAt, session.utcOffsetMinutes);
  const details = joinDetails([
    formatDuration(session.durationSec),
    t(`bands.${session.band}`),
    t(session.recordingId ? 'report.preview.hasAudio' : 'report.preview.noAudio'),
    t('measure.offset', {offset: formatOffset(session.offsetDb)}),
  ]);
  const levelLabels = LEVEL_COLUMNS.map(name => `${t(`report.totals.${name}`)} ${formatLevel(session[name])}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[start, ...levelLabels, details, session.note].filter(Boolean).join(', ')}
      testID="report-row"
      style={styles.tableRow}
    >
      <View style={styles.cells}>
        <AppText variant="smallBold" style={CommonStyles.fill}>
          {start}
        </AppText>
        {LEVEL_COLUMNS.map((name, index) => (
          <AppText
            key={name}
            variant={index === 0 ? 'smallBold' : 'small'}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={[styles.levelCell, index === 0 && {color: palette.bands[session.band]}]}
          >
            {formatLevel(session[name])}
          </AppText>
        ))}
      </View>
      <AppText variant="small" colour="secondaryText">
        {details}
      </AppText>
      {session.note !== '' && <AppText variant="small">{session.note}</AppText>}
    </View>
  );
}

export function SessionTable({sessions}: {sessions: readonly ReportSession[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {visibleRows, remainingCount, showMoreRows} = useVisibleRows(sessions, INITIAL_ROW_COUNT, PAGE_ROW_COUNT);
  return (
    <View>
      <SectionLabel>{t('report.measurements')}</SectionLabel>
      <View style={[styles.cells, styles.tableRow]}>
        <AppText variant="small" colour="secondaryText" style={CommonStyles.fill}>
          {t('report.columns.date')}
        </AppText>
        {LEVEL_COLUMNS.map(name => (
          <AppText
            key={name}
            variant="small"
            colour="secondaryText"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.levelCell}
          >
            {t(`report.preview.columns.${name}`)}
          </AppText>
        ))}
      </View>
      {visibleRows.map(session => (
        <SessionTableRow key={session.id} session={session} />
      ))}
      {remainingCount > 0 && <LinkButton label={t('report.showMore', {remainingCount})} onPress={showMoreRows} />}
    </View>
  );
}
