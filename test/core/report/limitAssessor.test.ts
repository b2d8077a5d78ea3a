import fc from 'fast-check';

import {createLimitAssessor} from '../../../core/report/limits/limitAssessor';
import {
  createCustomProfile,
  KOREA_PROFILE,
  LIMIT_METRICS,
  WHO_PROFILE,
} from '../../../core/report/limits/limitProfiles';
import {createSampledSession} from '../../support/reportFixtures';
import {synthesiseLevels} from '../../support/syntheticLevels';

function assessSessions(sessions, profiles = [WHO_PROFILE, KOREA_PROFILE]) {
  const assessor = createLimitAssessor(profiles);
  for (const session of sessions) assessor.addSession(session, session.series, session.excludedRanges ?? []);
  return assessor.getResults();
}

const findNightResult = (results, metricName) =>
  results.find(result => result.metricName === metricName && result.period.name === 'night');

function createSessionWithBouts(startTime, durationSec, boutStartsSec, fields?) {
  const sources = boutStartsSec.map(startSec => ({startSec, endSec: startSec + 10, levelDb: 50, crestDb: 6}));
  return createSampledSession(startTime, synthesiseLevels({durationSec, sources}), fields);
}

const computeMeanDb = seconds =>
  Math.round(100 * Math.log10(seconds.reduce((sum, second) => sum + second.energy, 0) / seconds.length)) / 10;

/** Lists each included second under the local day on which its occurrence of `period` began. */
function groupSecondsByDay(sessions, {startMinute, endMinute}) {
  const secondsByDay = new Map();
  for (const {startedAt, utcOffsetMinutes, series, excludedRanges} of sessions) {
    series.laeq.forEach((laeqTenths, index) => {
      const unixSec = startedAt / 1000 + index;
      const localMinute = unixSec / 60 + utcOffsetMinutes;
      const [isAfterStart, isBeforeEnd] = [localMinute % 1440 >= startMinute, localMinute % 1440 < endMinute];
      const isInPeriod = startMinute < endMinute ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
      if (!isInPeriod || excludedRanges.some(range => index >= range.startSec && index < range.endSec)) return;
      const dayNumber = Math.floor(localMinute / 1440) - (isAfterStart ? 0 : 1);
      if (!secondsByDay.has(dayNumber)) secondsByDay.set(dayNumber, []);
      secondsByDay.get(dayNumber).push({unixSec, energy: 10 ** (laeqTenths / 100), maxDb: series.lafmax[index] / 10});
    });
  }
  return secondsByDay;
}

function evaluateByBruteForce(seconds, metric, limitDb) {
  if (metric.kind === 'maximum') {
    const loudSeconds = new Set(seconds.filter(second => second.maxDb > limitDb).map(second => second.unixSec));
    const starts = [...loudSeconds].filter(unixSec =>
      [1, 2, 3, 4, 5].every(ageSec => !loudSeconds.has(unixSec - ageSec)),
    );
    const isExceeded = starts.some(
      first =>
        starts.filter(start => start >= first && start < first + metric.windowSec).length >= metric.occurrenceCount,
    );
    return isExceeded || seconds.length >= metric.windowSec
      ? {isExceeded, levelDb: Math.max(...seconds.map(second => second.maxDb))}
      : null;
  }
  const windowLength = metric.windowSec ?? Math.max(metric.minDurationSec, seconds.length);
  let levelDb = 0;
  for (let index = 0; index + windowLength <= seconds.length; index++) {
    const isContiguous = seconds[index + windowLength - 1].unixSec - seconds[index].unixSec === windowLength - 1;
    if (isContiguous || metric.kind === 'periodLeq')
      levelDb = Math.max(levelDb, computeMeanDb(seconds.slice(index, index + windowLength)));
  }
  return levelDb ? {isExceeded: levelDb > limitDb, levelDb} : null;
}

const sessionPlan = fc.record({
  gapSec: fc.constantFrom(0, 0, 1, 40, 86_400),
  durationSec: fc.oneof(fc.integer({min: 5, max: 400}), fc.integer({min: 1500, max: 2500})),
  bouts: fc.array(fc.tuple(fc.nat(2500), fc.integer({min: 1, max: 40}), fc.integer({min: 35, max: 62})), {
    maxLength: 6,
  }),
  exclusion: fc.option(fc.tuple(fc.nat(2500), fc.integer({min: 1, max: 200})), {freq: 2}),
});

describe('createLimitAssessor', () => {
  it('equals a brute-force calculation across gaps, exclusions, session boundaries and period edges', () => {
    const profiles = [
      WHO_PROFILE,
      KOREA_PROFILE,
      createCustomProfile({startMinute: 1335, endMinute: 1335, averageLimitDb: 38.5, maxLimitDb: 60}),
    ];
    const observedStatuses = new Set();
    const startHour = fc.constantFrom(5, 6, 21, 22, 23, 1);
    fc.assert(
      fc.property(
        startHour,
        fc.nat(3599),
        fc.constantFrom(-210, 0, 540),
        fc.array(sessionPlan, {minLength: 1, maxLength: 4}),
        (hour, secondOfHour, utcOffsetMinutes, plans) => {
          let endedAt = Date.UTC(2027, 0, 5, hour, -utcOffsetMinutes, secondOfHour);
          const sessions = plans.map(({gapSec, durationSec, bouts, exclusion}, seed) => {
            const createRange = ([offsetSec, lengthSec]) => ({
              startSec: offsetSec % durationSec,
              endSec: Math.min(durationSec, (offsetSec % durationSec) + lengthSec),
            });
            const sources = bouts.map(bout => ({...createRange(bout), levelDb: bout[2], crestDb: 4}));
            const startedAt = endedAt + gapSec * 1000;
            endedAt = startedAt + durationSec * 1000;
            const series = synthesiseLevels({durationSec, sources, jitterDb: 1, seed});
            return {
              startedAt,
              endedAt,
              utcOffsetMinutes,
              deviceModel: 'Phone',
              series,
              excludedRanges: exclusion ? [createRange(exclusion)] : [],
            };
          });

          for (const result of assessSessions(sessions, profiles)) {
            const outcomes = [...groupSecondsByDay(sessions, result.period)]
              .map(([dayNumber, seconds]) => ({
                dayNumber,
                ...evaluateByBruteForce(seconds, LIMIT_METRICS[result.metricName], result.limitDb),
              }))
              .filter(outcome => outcome.levelDb);
            expect(result).toMatchObject({
              assessedCount: outcomes.length,
              exceededDayNumbers: outcomes.filter(outcome => outcome.isExceeded).map(outcome => outcome.dayNumber),
              highestDb: outcomes.length > 0 ? Math.max(...outcomes.map(outcome => outcome.levelDb)) : null,
            });
            observedStatuses.add(`${LIMIT_METRICS[result.metricName].kind}:${result.status}`);
          }
        },
      ),
      {seed: 7, numRuns: 40},
    );
    expect(observedStatuses.size).toBe(3 * 4);
  });

  it('requires three separate occurrences within one hour', () => {
    const assessBouts = boutStartsSec =>
      findNightResult(
        assessSessions([createSessionWithBouts('2027-01-05T23:00:00+09:00', 7200, boutStartsSec)]),
        'impactMaximum',
      );
    expect(assessBouts([0, 1000, 3599]).status).toBe('exceeded');
    expect(assessBouts([0, 1000, 3600]).status).toBe('within');
    expect(assessBouts([0, 14, 28]).status).toBe('within');
  });

  it('does not count a noise twice when two phones measured it', () => {
    const sessions = [
      createSessionWithBouts('2027-01-05T23:00:00+09:00', 3600, [100, 900]),
      createSessionWithBouts('2027-01-05T23:00:30+09:00', 3600, [100, 900]),
    ];
    const results = assessSessions(sessions);
    expect(findNightResult(results, 'impactMaximum')).toMatchObject({status: 'within', assessedCount: 1});
    expect(findNightResult(results, 'maximum')).toMatchObject({status: 'exceeded', assessedCount: 1});
  });

  it('keeps one night across a daylight-saving change and ends it by the new offset', () => {
    const results = assessSessions([
      createSessionWithBouts('2027-03-28T00:30:00+00:00', 1800, [1000, 1700]),
      createSessionWithBouts('2027-03-28T02:00:00+01:00', 4 * 3600 + 120, [60, 4 * 3600 + 30]),
    ]);
    expect(findNightResult(results, 'impactMaximum')).toMatchObject({status: 'exceeded', assessedCount: 1});
    expect(results.find(result => result.period.name === 'day')).toMatchObject({
      metricName: 'impactLeq',
      status: 'exceeded',
    });
  });

  it('does not assess a session shorter than the window, or a period that was not measured', () => {
    const results = assessSessions([createSessionWithBouts('2027-01-05T23:30:00+09:00', 59, [10])]);
    expect(results.map(result => result.status)).toEqual([
      'tooShort',
      'exceeded',
      'tooShort',
      'tooShort',
      'tooShort',
      'notMeasured',
      'notMeasured',
      'notMeasured',
    ]);
  });

  it('treats a level equal to the limit as not exceeded', () => {
    const session = createSampledSession(
      '2027-01-05T23:00:00+00:00',
      synthesiseLevels({durationSec: 1800, backgroundDb: 30}),
    );
    expect(findNightResult(assessSessions([session]), 'nightLeq')).toMatchObject({status: 'within', highestDb: 30});
  });
});
