import {BAND_RANGES, classifyBand} from '../../acoustics/bands';
import {BANDS} from '../../contracts/enums';
import {SECONDS_PER_HOUR} from '../../units';
import type {DocumentContext} from './documentContext';
import {html} from './markup';
import {HOUR_ROW_HEIGHT} from './stylesheet';

const HOURS = Array.from({length: 24}, (_, hour) => hour);
const UNMEASURED_MARK = '·';
const MAX_LISTED_GAP_DAY_COUNT = 2;
const LEGEND_HEIGHT = 32;

export function addHourlyChart({layout, text: {t, formatDay}, analysis: {dailyLevels, hourlyLevels}}: DocumentContext) {
  const hourTitles = HOURS.map(hour => html`<th>${String(hour).padStart(2, '0')}</th>`);
  const header = {
    markup: html`<table class="hours"><col style="width:80px"><tr><th></th>${hourTitles}</tr>`,
    height: HOUR_ROW_HEIGHT,
  };

  function renderHour(hourNumber: number) {
    const hour = hourlyLevels.get(hourNumber);
    if (!hour) return html`<td class="unmeasured">${UNMEASURED_MARK}</td>`;
    // Rounding down keeps the number in the band of its colour.
    const levelDb = Math.floor(hour.maxDb);
    return html`<td class="${classifyBand(levelDb)}">${hour.measuredSec < SECONDS_PER_HOUR / 2 ? `(${levelDb})` : levelDb}</td>`;
  }

  function addDay(dayNumber: number) {
    const cells = HOURS.map(hour => renderHour(dayNumber * HOURS.length + hour));
    layout.addBlock(
      {markup: html`<tr><td>${formatDay(dayNumber, 'ddd D MMM')}</td>${cells}</tr>`, height: HOUR_ROW_HEIGHT},
      header,
    );
  }

  layout.addHeading(t('report.document.hours.title'), t('report.document.hours.introduction'));
  for (const [index, {dayNumber}] of dailyLevels.entries()) {
    const gapDayCount = index === 0 ? 0 : dayNumber - dailyLevels[index - 1].dayNumber - 1;
    if (gapDayCount > MAX_LISTED_GAP_DAY_COUNT) {
      const gapCell = html`<td class="unmeasured" colspan="${HOURS.length}">${t('report.document.hours.gap', {gapDayCount})}</td>`;
      layout.addBlock({markup: html`<tr><td></td>${gapCell}</tr>`, height: HOUR_ROW_HEIGHT}, header);
    } else {
      for (let dayOffset = gapDayCount; dayOffset > 0; dayOffset--) addDay(dayNumber - dayOffset);
    }
    addDay(dayNumber);
  }
  const bandKeys = BANDS.map(
    band => html`<span class="${band}">${t(`report.document.hours.${band}`, BAND_RANGES[band])}</span>`,
  );
  const unmeasuredKey = html`<span class="unmeasured">${UNMEASURED_MARK} ${t('report.document.hours.unmeasured')}</span>`;
  layout.addBlock({
    markup: html`<div class="legend" style="line-height:${LEGEND_HEIGHT}px">${bandKeys}${unmeasuredKey}</div>`,
    height: LEGEND_HEIGHT + 2,
  });
}
