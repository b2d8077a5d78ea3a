import {classifyBand} from '../acoustics/bands';
import type {Band} from '../contracts/enums';
import type {DailyLevel} from './calendarLevels';
import {createLevelAxis} from './chartGeometry';
import {html} from './document/markup';

const MARGIN = {top: 18, bottom: 34, left: 28};
const MAX_COLUMN_WIDTH = 72;
const BAR_WIDTH_RATIO = 0.7;

export interface DailyChartStyle {
  width: number;
  height: number;
  fontFamily: string;
  fontSize: number;
  colours: {text: string; secondaryText: string; separator: string; bands: Record<Band, string>};
  /** Formats a local day with a moment pattern. */
  formatDay(dayNumber: number, pattern: string): string;
}

export function splitIntoCharts(days: readonly DailyLevel[], maxDayCount: number): DailyLevel[][] {
  const chartCount = Math.ceil(days.length / maxDayCount);
  const dayCount = Math.ceil(days.length / chartCount);
  return Array.from({length: chartCount}, (_, index) => days.slice(index * dayCount, (index + 1) * dayCount));
}

/** SVG for the preview and the PDF: a bar for each day's average and a dot for its maximum. */
export function renderDailyChart(days: readonly DailyLevel[], style: DailyChartStyle) {
  const {width, height, colours, fontFamily, fontSize} = style;
  const plotWidth = width - MARGIN.left;
  const plotHeight = height - MARGIN.top - MARGIN.bottom;
  const axis = createLevelAxis(Math.max(...days.map(day => day.maxDb)), plotHeight);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, plotWidth / days.length);
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const renderLabel = (x: number, y: number, label: string | number, colour = colours.secondaryText) =>
    html`<text x="${x}" y="${y}" text-anchor="middle" font-family="${fontFamily}" font-size="${fontSize}" fill="${colour}">${label}</text>`;

  const gridLines = axis.ticksDb.map(tickDb => {
    const y = axis.computeY(tickDb);
    return [
      html`<line x1="0" x2="${plotWidth}" y1="${y}" y2="${y}" stroke="${colours.separator}" stroke-width="0.5"/>`,
      renderLabel(-MARGIN.left / 2, y + 4, tickDb),
    ];
  });
  const columns = days.map(({dayNumber, avgLeqDb, maxDb}, index) => {
    const x = (index + 0.5) * columnWidth;
    const barY = Math.min(plotHeight - 1, axis.computeY(avgLeqDb));
    const dotY = axis.computeY(maxDb);
    const labelY = barY - dotY < fontSize + 8 ? dotY - 6 : barY - 3;
    return [
      html`<rect x="${x - barWidth / 2}" y="${barY}" width="${barWidth}" height="${plotHeight - barY}" fill="${colours.bands[classifyBand(avgLeqDb)]}"/>`,
      html`<circle cx="${x}" cy="${dotY}" r="3" fill="${colours.text}"/>`,
      renderLabel(x, labelY, avgLeqDb.toFixed(1), colours.text),
      renderLabel(x, plotHeight + fontSize + 3, style.formatDay(dayNumber, 'D')),
      renderLabel(x, plotHeight + 2 * fontSize + 5, style.formatDay(dayNumber, 'MMM')),
    ];
  });
  const plot = html`<g transform="translate(${MARGIN.left} ${MARGIN.top})">${gridLines}${columns}</g>`;
  return html`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${plot}</svg>`;
}
