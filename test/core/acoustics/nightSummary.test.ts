import {createNightSummariser} from '../../../core/acoustics/nightSummary';
import {analyseSessions, createRangeEntry, createSampledSession} from '../../support/reportFixtures';
import {synthesiseLevels} from '../../support/syntheticLevels';

it('agrees with the report on the background and exclusions, and times the peak inside a long event', async () => {
  const createSession = (time, sources) =>
    createSampledSession(`2027-01-05T${time}:00+00:00`, synthesiseLevels({durationSec: 1200, sources}));
  const sessions = [
    createSession('23:00', [
      {startSec: 40, endSec: 1150, levelDb: 55},
      {startSec: 900, endSec: 901, levelDb: 70},
      {startSec: 1190, endSec: 1200, levelDb: 80},
    ]),
    createSession('23:20', [
      {startSec: 0, endSec: 10, levelDb: 80},
      {startSec: 40, endSec: 1200, levelDb: 55},
    ]),
  ];
  const entries = [createRangeEntry(sessions[0], 1190, 1210, {isExcluded: true})];
  const summariser = createNightSummariser(10, entries);
  for (const session of sessions) summariser.addSession(session, session.series);

  expect(summariser.getSummary()).toMatchObject({
    backgroundDb: 28,
    excludedEvents: [{startSec: 1190, endSec: 1210}],
    peak: {levelDb: 70, instant: Date.parse('2027-01-05T23:15:00Z')},
  });
  expect(await analyseSessions(sessions, {entries})).toMatchObject({backgroundDb: 28, excludedEventCount: 1});
});
