import {memo} from 'react';
import Svg, {G, Line, Path, Rect, Text} from 'react-native-svg';

import {Typography, usePalette} from '../../Theme';
import {BAND_RANGES} from '../../../core/acoustics/bands';
import {BANDS} from '../../../core/contracts/enums';
import {computeTimeTicks, createLevelAxis, downsampleExtremes} from '../../../core/report/chartGeometry';

export const PLOT_MARGIN = {top: 8, right: 4, bottom: 20, left: 28};
const LABEL_CHARACTER_WIDTH = 6;
const MIN_RANGE_WIDTH = 2;
const RANGE_MARKER_HEIGHT = 5;

interface HighlightedRange {
  startSec: number;
  endSec: number;
  isMuted?: boolean;
}

export interface LevelPlotProps {
  /** One value per second, in tenths of a decibel. */
  levels: ArrayLike<number>;
  /** Drawn as a thinner line behind `levels`. */
  maxLevels?: ArrayLike<number>;
  /** Width of the time axis. Fewer values than this are aligned to the right edge, as in a rolling graph. */
  durationSec: number;
  highlightedRanges?: readonly HighlightedRange[];
  formatTimeTick(offsetSec: number): string;
}

interface PlotSize {
  width: number;
  height: number;
}

export const LevelPlot = memo(function LevelPlot(props: LevelPlotProps & PlotSize) {
  const {levels, maxLevels, durationSec, highlightedRanges = [], formatTimeTick, width, height} = props;
  const palette = usePalette();
  const plotWidth = width - PLOT_MARGIN.left - PLOT_MARGIN.right;
  const plotHeight = height - PLOT_MARGIN.top - PLOT_MARGIN.bottom;
  const computeX = (offsetSec: number) => (plotWidth * offsetSec) / durationSec;
  const getPoints = (values: ArrayLike<number>) =>
    downsampleExtremes(values, plotWidth / 2).map(index => ({
      x: computeX(durationSec - values.length + index + 0.5),
      levelDb: values[index] / 10,
    }));
  const points = getPoints(levels);
  const maxPoints = getPoints(maxLevels ?? []);
  const axis = createLevelAxis(Math.max(0, ...[...points, ...maxPoints].map(point => point.levelDb)), plotHeight);
  const buildLinePath = (linePoints: typeof points) =>
    `M${linePoints.map(point => `${point.x.toFixed(1)} ${axis.computeY(point.levelDb).toFixed(1)}`).join('L')}`;
  // One path per colour: a night can have a thousand ranges.
  const buildRangePath = (isMuted: boolean, rangeHeight: number) =>
    highlightedRanges
      .filter(range => Boolean(range.isMuted) === isMuted)
      .map(range => {
        const rangeWidth = Math.max(MIN_RANGE_WIDTH, computeX(range.endSec - range.startSec)).toFixed(1);
        return `M${computeX(range.startSec).toFixed(1)} 0h${rangeWidth}v${rangeHeight}h-${rangeWidth}z`;
      })
      .join('');
  const labelWidth = formatTimeTick(0).length * LABEL_CHARACTER_WIDTH;
  // The first label is not centred, so it reaches a whole width towards the second.
  const timeTicks = computeTimeTicks(durationSec, Math.floor(plotWidth / (2 * labelWidth)) + 1);
  const labelProps = {
    fill: palette.secondaryText,
    fontFamily: Typography.caption.fontFamily,
    fontSize: Typography.caption.fontSize,
  };

  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${PLOT_MARGIN.left} ${PLOT_MARGIN.top})`}>
        {BANDS.map(band => {
          const y = axis.computeY(Math.min(axis.topDb, BAND_RANGES[band].maxDb));
          const bandHeight = axis.computeY(BAND_RANGES[band].minDb) - y;
          return (
            <Rect key={band} y={y} width={plotWidth} height={bandHeight} fill={palette.bands[band]} opacity={0.12} />
          );
        })}
        {axis.ticksDb.map(tickDb => (
          <G key={tickDb} transform={`translate(0 ${axis.computeY(tickDb)})`}>
            <Line x2={plotWidth} stroke={palette.separator} strokeWidth={0.5} />
            <Text x={-6} y={4} textAnchor="end" {...labelProps}>
              {tickDb}
            </Text>
          </G>
        ))}
        {timeTicks.map(tickSec => {
          const x = computeX(tickSec);
          const anchor = tickSec === 0 ? 'start' : plotWidth - x < labelWidth / 2 ? 'end' : 'middle';
          return (
            <G key={tickSec} transform={`translate(${x} ${plotHeight})`}>
              <Line y2={4} stroke={palette.inputBorder} />
              <Text y={PLOT_MARGIN.bottom - 4} textAnchor={anchor} {...labelProps}>
                {formatTimeTick(tickSec)}
              </Text>
            </G>
          );
        })}
        {highlightedRanges.length > 0 &&
          [true, false].map(isMuted => (
            <G key={String(isMuted)} fill={isMuted ? palette.inputBorder : palette.link}>
              <Path d={buildRangePath(isMuted, plotHeight)} opacity={0.16} />
              <Path d={buildRangePath(isMuted, RANGE_MARKER_HEIGHT)} />
            </G>
          ))}
        {maxPoints.length > 0 && (
          <Path d={buildLinePath(maxPoints)} fill="none" stroke={palette.inputBorder} strokeLinejoin="round" />
        )}
        {points.length > 0 && (
          <Path
            d={buildLinePath(points)}
            fill="none"
            stroke={palette.text}
            strokeWidth={levels.length > plotWidth ? 1 : 2}
            strokeLinejoin="round"
          />
        )}
      </G>
    </Svg>
  );
});
