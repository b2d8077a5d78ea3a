import {BAND_RANGES} from '../acoustics/bands';
import {MS_PER_HOUR} from '../units';
import type {HourlyLevels} from './calendarLevels';
import type {LimitResult} from './limits/limitAssessor';
import {intersectWithPeriod, type DailyPeriod} from './localTime';
import type {ReportEvent} from './reportTypes';

/** Covers the night of every built-in limit profile. */
const NIGHT_PERIOD: DailyPeriod = {startMinute: 22 * 60, endMinute: 7 * 60};
/** An event that stays in the quiet band does not make a night disturbed. */
export const DISTURBANCE_LEVEL_DB = BAND_RANGES.moderate.minDb;

export interface NightStatistics {
  /** The local day on which the night began. */
  dayNumber: number;
  measuredSec: number;
  maxDb: number;
  eventCount: number;
  eventDurationSec: number;
  exceededLimitCount: number;
  isDisturbed: boolean;
}

export function createNightAggregator() {
  const nightsByDay = new Map<number, NightStatistics>();

  function getNight(dayNumber: number): NightStatistics {
    const night = nightsByDay.get(dayNumber) ?? {
      dayNumber,
      measuredSec: 0,
      maxDb: 0,
      eventCount: 0,
      eventDurationSec: 0,
      exceededLimitCount: 0,
      isDisturbed: false,
    };
    nightsByDay.set(dayNumber, night);
    return night;
  }

  return {
    addEvent(event: ReportEvent) {
      for (const part of intersectWithPeriod(
        {startSec: 0, endSec: event.endSec - event.startSec},
        event,
        NIGHT_PERIOD,
      )) {
        const night = getNight(part.dayNumber);
        night.eventCount += 1;
        night.eventDurationSec += part.endSec - part.startSec;
        if (event.maxDb >= DISTURBANCE_LEVEL_DB) night.isDisturbed = true;
      }
    },

    /** Call once, after the last event. */
    finishNights(hourlyLevels: HourlyLevels, limitResults: readonly LimitResult[]): NightStatistics[] {
      for (const [hourNumber, {maxDb, measuredSec}] of hourlyLevels) {
        const hourStart = {startedAt: hourNumber * MS_PER_HOUR, utcOffsetMinutes: 0};
        for (const {dayNumber} of intersectWithPeriod({startSec: 0, endSec: 1}, hourStart, NIGHT_PERIOD)) {
          const night = getNight(dayNumber);
          night.measuredSec += measuredSec;
          night.maxDb = Math.max(night.maxDb, maxDb);
        }
      }
      // An event that begins in the evening may have been loud only then.
      for (const night of nightsByDay.values()) night.isDisturbed &&= night.maxDb >= DISTURBANCE_LEVEL_DB;
      // Noise that is steady from Start to Stop is no event, but it can exceed a limit.
      for (const result of limitResults.filter(({period}) => period.name === 'night')) {
        const dayOffset = result.period.startMinute < NIGHT_PERIOD.endMinute ? -1 : 0;
        for (const dayNumber of result.exceededDayNumbers) {
          const night = getNight(dayNumber + dayOffset);
          night.exceededLimitCount += 1;
          night.isDisturbed = true;
        }
      }
      return [...nightsByDay.values()]
        .filter(night => night.measuredSec > 0)
        .sort((first, second) => first.dayNumber - second.dayNumber);
    },
  };
}
