import {addBackgroundLevels, createSessionEventFinder, joinEvents} from '../../../core/acoustics/eventTimeline';
import {createLevelHistogram, getPercentileLevel} from '../../../core/acoustics/percentiles';
import {synthesiseLevels} from '../../support/syntheticLevels';

/** Each session lasts 600 s. Returns [start, end, maximum] of the joined events, in seconds from instant 0. */
function findJoinedEvents(sessions) {
  const findSessionEvents = createSessionEventFinder(10);
  const events = sessions.flatMap(([sessionStartSec, ...ranges], index) => {
    const session = {
      id: `session ${index}`,
      startedAt: sessionStartSec * 1000,
      endedAt: (sessionStartSec + 600) * 1000,
    };
    const sources = ranges.map(([startSec, endSec, levelDb]) => ({startSec, endSec, levelDb}));
    return findSessionEvents(session, synthesiseLevels({durationSec: 600, sources}), []);
  });
  return joinEvents(events).map(event => [event.startedAt / 1000, event.endedAt / 1000, event.maxDb]);
}

it('keeps music that fills a whole chained session as one event', () => {
  expect(
    findJoinedEvents([
      [0, [500, 600, 50]],
      [600, [0, 600, 52]],
      [1200, [0, 30, 50], [100, 101, 60]],
    ]),
  ).toEqual([
    [500, 1230, 52],
    [1300, 1301, 60],
  ]);
});

it('does not carry a background across a gap', () => {
  expect(findJoinedEvents([[0], [601, [0, 600, 52]]])).toEqual([]);
});

it('counts a noise that two phones measured once', () => {
  expect(
    findJoinedEvents([
      [0, [100, 110, 50], [300, 305, 55]],
      [20.5, [80, 90, 53], [280, 284, 51]],
    ]),
  ).toEqual([
    [100, 110.5, 53],
    [300, 305, 55],
  ]);
});

it.each([0, 12])('does not take nine muted seconds from second %d as the background', startSec => {
  const sources = [{startSec: 50, endSec: 55, levelDb: 55}];
  const series = synthesiseLevels({durationSec: 70, backgroundDb: 35, sources});
  for (const levels of Object.values(series)) levels.fill(200, startSec, startSec + 9);
  const events = createSessionEventFinder(10)({id: 'session', startedAt: 0, endedAt: 70_000}, series, []);
  expect(events).toMatchObject([{startSec: 50, endSec: 55}]);

  const histogram = createLevelHistogram();
  addBackgroundLevels(histogram, series, events, []);
  expect(getPercentileLevel(histogram, 90)).toBe(35);
});
