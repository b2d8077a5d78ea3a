import {useState} from 'react';
import {View, type GestureResponderEvent} from 'react-native';

import {createThemedStyles, Sizes} from '../../Theme';
import {LevelPlot, PLOT_MARGIN, type LevelPlotProps} from './LevelPlot';

const DEFAULT_HEIGHT = 200;

interface LevelChartProps extends LevelPlotProps {
  /** The text alternative. */
  label: string;
  height?: number;
  cursorSec?: number | null;
  /** Runs while a finger is on the chart. */
  onTouchSecond?(secondIndex: number): void;
  /** Runs when the finger lifts, unless the touch became a scroll. */
  onSelectSecond?(secondIndex: number): void;
}

/** The plot is memoised: with stable plot props, moving the cursor does not redraw it. */
export function LevelChart(props: LevelChartProps) {
  const {label, height = DEFAULT_HEIGHT, cursorSec = null, onTouchSecond, onSelectSecond, ...plotProps} = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const pixelsPerSecond = (width - PLOT_MARGIN.left - PLOT_MARGIN.right) / plotProps.durationSec;

  function getSecondIndex(event: GestureResponderEvent) {
    const secondIndex = Math.floor((event.nativeEvent.locationX - PLOT_MARGIN.left) / pixelsPerSecond);
    return Math.max(0, Math.min(plotProps.durationSec - 1, secondIndex));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height}}
      // A hidden screen reports a width of 0.
      onLayout={({nativeEvent}) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onTouchSecond ?? onSelectSecond)}
      onResponderGrant={event => onTouchSecond?.(getSecondIndex(event))}
      onResponderMove={event => onTouchSecond?.(getSecondIndex(event))}
      onResponderRelease={event => onSelectSecond?.(getSecondIndex(event))}
    >
      {width > 0 && (
        <View aria-hidden style={styles.plot}>
          <LevelPlot {...plotProps} width={width} height={height} />
          {cursorSec !== null && (
            <View
              testID="chart-cursor"
              style={[styles.cursor, {left: PLOT_MARGIN.left + cursorSec * pixelsPerSecond}]}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  // Touches must hit the container, so that locationX is relative to it.
  plot: {position: 'absolute', pointerEvents: 'none', userSelect: 'none'},
  cursor: {
    position: 'absolute',
    top: PLOT_MARGIN.top,
    bottom: PLOT_MARGIN.bottom,
    width: Sizes.chartLineWidth,
    marginLeft: -1,
    backgroundColor: palette.link,
  },
}));
