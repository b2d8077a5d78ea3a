import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../Theme';
import {formatElapsedTime, formatLevel, formatLevelWithUnit, formatTime} from '../Helpers/Formatting';
import {formatTimeRange, formatTimeWithSeconds} from '../Helpers/SessionFormatting';
import type {MeasuredPeriod} from '../../core/acoustics/nightSummary';
import {AppText} from './AppText';
import {LevelChart} from './LevelChart/LevelChart';

/** A shorter axis shows elapsed time, since neighbouring ticks would fall in the same minute. */
const MIN_CLOCK_AXIS_SEC = 600;

interface LevelTimelineProps extends MeasuredPeriod {
  playbackCursorSec?: number | null;
  onPlayFrom?(secondIndex: number): void;
}

/** A stored measurement with its events and a readout of the touched second. */
export function LevelTimeline(props: LevelTimelineProps) {
  const {startedAt, utcOffsetMinutes, laeq, lafmax, eventRanges, playbackCursorSec, onPlayFrom} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const [touch, setTouch] = useState<{secondIndex: number; playbackCursorSec?: number | null} | null>(null);
  const durationSec = laeq.length;
  const highlightedRanges = useMemo(
    () => eventRanges.map(({startSec, endSec, isExcluded}) => ({startSec, endSec, isMuted: isExcluded})),
    [eventRanges],
  );
  const formatTimeTick = useCallback(
    (offsetSec: number) =>
      durationSec < MIN_CLOCK_AXIS_SEC
        ? formatElapsedTime(offsetSec)
        : formatTime(startedAt + offsetSec * 1000, utcOffsetMinutes),
    [durationSec, startedAt, utcOffsetMinutes],
  );
  // The cursor follows whichever moved last: the finger or the playback.
  const isTouchLatest = touch !== null && touch.playbackCursorSec === playbackCursorSec;
  const cursorSec = (isTouchLatest ? null : playbackCursorSec) ?? (touch && touch.secondIndex + 0.5);

  function formatReadout() {
    if (cursorSec === null) return t(onPlayFrom ? 'levelGraph.hintWithAudio' : 'levelGraph.hint');
    const index = Math.min(durationSec - 1, Math.floor(cursorSec));
    return t('levelGraph.readout', {
      time: formatTimeWithSeconds(startedAt + index * 1000, utcOffsetMinutes),
      level: formatLevelWithUnit(laeq[index] / 10),
      maxLevel: formatLevel(lafmax[index] / 10),
    });
  }

  return (
    <View style={styles.timeline}>
      <AppText
        testID="chart-readout"
        variant={cursorSec === null ? 'small' : 'smallBold'}
        colour={cursorSec === null ? 'secondaryText' : 'text'}
      >
        {formatReadout()}
      </AppText>
      <LevelChart
        label={t('levelGraph.description', {timeRange: formatTimeRange(props)})}
        levels={laeq}
        maxLevels={lafmax}
        durationSec={durationSec}
        highlightedRanges={highlightedRanges}
        formatTimeTick={formatTimeTick}
        cursorSec={cursorSec}
        onTouchSecond={secondIndex => setTouch({secondIndex, playbackCursorSec})}
        onSelectSecond={onPlayFrom}
      />
      <View aria-hidden style={styles.legend}>
        {(['level', 'maxLevel', 'event'] as const).map(name => (
          <View key={name} style={CommonStyles.row}>
            <View style={styles[name]} />
            <AppText variant="caption" colour="secondaryText">
              {t(`levelGraph.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  timeline: {gap: Spacing.xs},
  legend: {...CommonStyles.wrappingRow, justifyContent: 'center', columnGap: Spacing.md},
  level: {width: Spacing.md, height: Sizes.chartLineWidth, backgroundColor: palette.text},
  maxLevel: {width: Spacing.md, height: Sizes.chartLineWidth / 2, backgroundColor: palette.inputBorder},
  event: {width: Spacing.md, height: Spacing.xs, backgroundColor: palette.link},
}));
