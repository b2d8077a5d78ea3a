import {createCustomProfile} from '../../../core/report/limits/limitProfiles';
import {analyseSessions, createRangeEntry, createSampledSession} from '../../support/reportFixtures';
import {synthesiseLevels} from '../../support/syntheticLevels';

const getDayNumber = date => Date.parse(date) / 86_400_000;
const createSession = (startTime, scene, fields?) => createSampledSession(startTime, synthesiseLevels(scene), fields);

describe('analyseReport', () => {
  it('weights the total average by energy and duration', async () => {
    const {totals} = await analyseSessions([
      createSession('2027-01-05T10:00:00+00:00', {durationSec: 900, backgroundDb: 40}),
      createSession('2027-01-05T11:00:00+00:00', {durationSec: 100, backgroundDb: 70}),
    ]);
    expect(totals).toMatchObject({
      sessionCount: 2,
      durationSec: 1000,
      avgLeqDb: 60,
      minDb: 40,
      maxDb: 70,
      peakCount: 100,
      band: 'loud',
      overlapSec: 0,
    });
  });

  it('splits daily levels at the local midnight of each session, and keeps its night whole', async () => {
    const backgroundDb = index => (index < 600 ? 60 : 40);
    const analysis = await analyseSessions([
      createSession('2027-01-05T23:50:00+05:30', {durationSec: 1800, backgroundDb}),
    ]);
    expect(analysis.dailyLevels).toEqual([
      {dayNumber: getDayNumber('2027-01-05'), avgLeqDb: 60, maxDb: 60},
      {dayNumber: getDayNumber('2027-01-06'), avgLeqDb: 40, maxDb: 40},
    ]);
    expect([...analysis.hourlyLevels.values()]).toEqual([
      {maxDb: 60, measuredSec: 600},
      {maxDb: 40, measuredSec: 1200},
    ]);
    expect(analysis.nights).toMatchObject([
      {dayNumber: getDayNumber('2027-01-05'), measuredSec: 1800, isDisturbed: true},
    ]);
  });

  it('counts an event that crosses a session boundary once', async () => {
    const {events} = await analyseSessions([
      createSession('2027-01-05T23:00:00+00:00', {
        durationSec: 600,
        sources: [{startSec: 500, endSec: 600, levelDb: 50}],
      }),
      createSession('2027-01-05T23:10:00+00:00', {
        durationSec: 600,
        sources: [{startSec: 0, endSec: 200, levelDb: 55}],
      }),
    ]);
    expect(events).toMatchObject([{startSec: 500, endSec: 800, maxDb: 55}]);
  });

  it('counts the events and measured time of overlapping sessions once', async () => {
    const scene = {durationSec: 600, sources: [{startSec: 300, endSec: 320, levelDb: 50}]};
    const analysis = await analyseSessions([
      createSession('2027-01-05T23:00:00+00:00', scene),
      createSession('2027-01-05T23:00:02+00:00', scene, {deviceModel: 'Tablet'}),
    ]);
    expect(analysis.nights).toMatchObject([{measuredSec: 602, eventCount: 1}]);
    expect(analysis.totals).toMatchObject({durationSec: 1200, overlapSec: 598});
  });

  it('omits excluded seconds from summaries and limits, but not from the totals', async () => {
    const session = createSession('2027-01-05T23:00:00+00:00', {
      durationSec: 3000,
      sources: [{startSec: 300, endSec: 320, levelDb: 75}],
    });
    const analysis = await analyseSessions([session], {
      entries: [
        createRangeEntry(session, 300, 320, {isExcluded: true}),
        createRangeEntry(session, 0, 60, {kind: 'unmeasured', sessionId: null, isExcluded: true}),
      ],
    });
    expect(analysis).toMatchObject({
      events: [],
      diaryRows: [],
      excludedEventCount: 1,
      includedLeqDb: 28,
      totals: {maxDb: 75},
      nights: [{maxDb: 28, isDisturbed: false}],
    });
    expect(analysis.limitResults.map(result => result.status)).not.toContain('exceeded');
  });

  it('reports noise that is steady from start to end through the limits, with a clip', async () => {
    const analysis = await analyseSessions([
      createSession('2027-01-05T23:00:00+00:00', {durationSec: 600, backgroundDb: 58}, {recordingId: 'recording'}),
    ]);
    expect(analysis).toMatchObject({
      events: [],
      nights: [{isDisturbed: true}],
      clipCandidates: [{startSec: 0, endSec: 60}],
    });
  });

  it('takes the background from the time between events', async () => {
    const session = createSession('2027-01-05T20:00:00+00:00', {
      durationSec: 3600,
      sources: [{startSec: 100, endSec: 3550, levelDb: 55}],
    });
    expect(await analyseSessions([session])).toMatchObject({backgroundDb: 28, nights: []});
  });

  it('centres a long clip on its peak and keeps excluded seconds out of clips', async () => {
    const sources = [
      {startSec: 100, endSec: 400, levelDb: 50},
      {startSec: 250, endSec: 251, levelDb: 70},
      {startSec: 500, endSec: 510, levelDb: 60},
    ];
    const session = createSession('2027-01-05T23:00:00+00:00', {durationSec: 600, sources}, {recordingId: 'recording'});
    const entries = [
      createRangeEntry(session, 500, 510, {noiseType: 'dog'}),
      createRangeEntry(session, 512, 530, {isExcluded: true}),
    ];
    const analysis = await analyseSessions([session], {entries});
    expect(analysis.clipCandidates).toMatchObject([
      {startSec: 220, endSec: 280, maxDb: 70},
      {startSec: 495, endSec: 512, maxDb: 60},
    ]);
    expect(analysis.diaryRows).toMatchObject([
      {maxDb: 70, createdAt: null},
      {maxDb: 60, noiseType: 'dog'},
    ]);
  });

  it('gives the summary, the totals and the daily chart of one day the same levels', async () => {
    for (let seed = 1; seed <= 30; seed++) {
      const {totals, includedLeqDb, dailyLevels} = await analyseSessions(
        [10, 11].map(hour =>
          createSession(
            `2027-01-05T${hour}:00:00+00:00`,
            {durationSec: 30, jitterDb: 6, seed: seed * hour},
            {maxDb: 78},
          ),
        ),
      );
      expect(dailyLevels).toMatchObject([{avgLeqDb: totals.avgLeqDb, maxDb: 78}]);
      expect(includedLeqDb).toBe(totals.avgLeqDb);
    }
  });

  it('takes a diary level and a clip from either of two phones, and counts their exclusion once', async () => {
    const createScene = levelDb => ({
      durationSec: 600,
      sources: [100, 300].map(startSec => ({startSec, endSec: startSec + 10, levelDb})),
    });
    const phone = createSession('2027-01-05T23:00:00+00:00', createScene(50));
    const tablet = createSession('2027-01-05T23:00:00+00:00', createScene(62), {
      deviceModel: 'Tablet',
      recordingId: 'recording',
    });
    const entries = [
      createRangeEntry(phone, 100, 110, {noiseType: 'dog'}),
      createRangeEntry(phone, 300, 310, {isExcluded: true}),
    ];
    expect(await analyseSessions([phone, tablet], {entries})).toMatchObject({
      worstEvents: [{maxDb: 62}],
      diaryRows: [{maxDb: 62}],
      clipCandidates: [{sessionId: tablet.id}],
      excludedEventCount: 1,
      excludedSec: 10,
    });
    expect((await analyseSessions([tablet], {entries})).diaryRows).toMatchObject([{noiseType: 'dog', createdAt: null}]);
  });

  it('does not call a night disturbed by an event that was loud only in the evening', async () => {
    const sources = [
      {startSec: 300, endSec: 500, levelDb: 70},
      {startSec: 500, endSec: 620, levelDb: 39},
    ];
    const {nights} = await analyseSessions([createSession('2027-01-05T21:50:00+00:00', {durationSec: 900, sources})], {
      profiles: [],
    });
    expect(nights).toMatchObject([{eventCount: 1, maxDb: 39, isDisturbed: false}]);
  });

  it.each([
    [22, 7, 2],
    [0, 6, 2],
    [0, 0, 0],
  ])('with own quiet hours from %d to %d, a night exceeds %d limits', async (startHour, endHour, expectedCount) => {
    const limits = {startMinute: startHour * 60, endMinute: endHour * 60, averageLimitDb: 35, maxLimitDb: 50};
    const {nights} = await analyseSessions(
      [createSession('2027-01-06T01:00:00+00:00', {durationSec: 600, backgroundDb: 58})],
      {profiles: [createCustomProfile(limits)]},
    );
    expect(nights).toMatchObject([{exceededLimitCount: expectedCount, isDisturbed: expectedCount > 0}]);
  });
});
