import moment from 'moment';

import {MAX_SESSION_DURATION_SEC} from '../../core/contracts/sessionLimits';
import {createRandom} from '../sound/random';
import type {SampleEvent, SampleSession} from './sampleSessions';

const NIGHT_DURATION_SEC = 2 * MAX_SESSION_DURATION_SEC;
const BEDROOM = {levelDb: 27, variationDb: 1.5, crestDb: 1.5, bassDb: 9};
const LIVING_ROOM = {levelDb: 34, variationDb: 2, crestDb: 2, bassDb: 9};
const FOOTSTEPS = {variationDb: 6, crestDb: 7, bassDb: 22};
const MUSIC = {variationDb: 3, crestDb: 3, bassDb: 24};

/** Bouts of footsteps, by the number of days ago that the night began. Other nights were not measured. */
const BOUT_COUNTS = {21: 4, 20: 0, 18: 6, 17: 3, 14: 2, 13: 0, 11: 7, 9: 5, 7: 3, 6: 0, 4: 8, 3: 4, 2: 6};
const MUSIC_DAYS_AGO = [14, 7];

const getInstant = (now: number, daysAgo: number, time: string) =>
  moment(`${moment(now).subtract(daysAgo, 'days').format('YYYY-MM-DD')} ${time}`).valueOf();

/** The neighbour comes home from a late shift and walks about for an hour. */
function createNightEvents(daysAgo: number, boutCount: number): SampleEvent[] {
  const getRandom = createRandom(daysAgo);
  const pickInteger = (min: number, max: number) => Math.round(min + getRandom() * (max - min));
  const events: SampleEvent[] = [];
  if (MUSIC_DAYS_AGO.includes(daysAgo)) {
    events.push({
      ...MUSIC,
      startSec: pickInteger(900, 1500),
      durationSec: pickInteger(3000, 4500),
      levelDb: pickInteger(45, 49),
      diaryEntry: {noiseType: 'music', room: 'bedroom', effect: 'could_not_sleep', note: 'Bass through the ceiling'},
    });
  }
  for (let index = 0, startSec = pickInteger(7000, 13_500); index < boutCount; index++) {
    const durationSec = pickInteger(15, 90);
    const diaryEntry =
      index === 0 ? ({noiseType: 'footsteps', room: 'bedroom', effect: 'woke_up'} as const) : undefined;
    events.push({...FOOTSTEPS, startSec, durationSec, levelDb: pickInteger(42, 50), diaryEntry});
    startSec += durationSec + pickInteger(120, 800);
  }
  return events;
}

function createNight(now: number, daysAgo: number, boutCount: number): SampleSession[] {
  const nightId = crypto.randomUUID();
  const events = createNightEvents(daysAgo, boutCount);
  return [0, MAX_SESSION_DURATION_SEC].map(offsetSec => ({
    ...BEDROOM,
    nightId,
    startedAt: getInstant(now, daysAgo, '23:00') + offsetSec * 1000,
    durationSec: MAX_SESSION_DURATION_SEC,
    endReason: offsetSec + MAX_SESSION_DURATION_SEC < NIGHT_DURATION_SEC ? 'continued' : 'scheduled_end',
    reportTag: boutCount > 0,
    events: events
      .map(event => ({...event, startSec: event.startSec - offsetSec}))
      .filter(({startSec, durationSec}) => startSec >= 0 && startSec + durationSec <= MAX_SESSION_DURATION_SEC),
  }));
}

const createDaytimeSessions = (now: number): SampleSession[] => [
  {
    ...LIVING_ROOM,
    startedAt: getInstant(now, 19, '14:05'),
    durationSec: 600,
    note: 'Nobody home upstairs, for comparison',
  },
  {
    ...LIVING_ROOM,
    startedAt: getInstant(now, 15, '07:42'),
    durationSec: 754,
    note: 'Drilling before 8 in the morning',
    reportTag: true,
    events: [45, 210, 395, 590].map((startSec, index) => ({
      startSec,
      durationSec: 50 + 15 * index,
      levelDb: 74 + index,
      variationDb: 3,
      crestDb: 3,
      bassDb: 4,
      diaryEntry: index === 0 ? {noiseType: 'drilling', room: 'whole_home', effect: 'left_room'} : undefined,
    })),
  },
  {
    ...LIVING_ROOM,
    startedAt: getInstant(now, 10, '11:20'),
    durationSec: 1325,
    note: 'Dog left alone again',
    events: [90, 400, 720, 1100].map((startSec, index) => ({
      startSec,
      durationSec: 120,
      levelDb: 53,
      variationDb: 9,
      crestDb: 8,
      bassDb: 3,
      diaryEntry: index === 0 ? {noiseType: 'dog', room: 'study', effect: 'could_not_work'} : undefined,
    })),
  },
  {
    ...LIVING_ROOM,
    startedAt: getInstant(now, 7, '21:10'),
    durationSec: 2460,
    note: 'Party upstairs. I knocked at 21:30 and nobody answered.',
    reportTag: true,
    events: [
      {
        ...MUSIC,
        startSec: 150,
        durationSec: 2100,
        levelDb: 58,
        diaryEntry: {noiseType: 'music', room: 'living_room', effect: 'could_not_relax'},
      },
      {
        startSec: 2380,
        durationSec: 4,
        levelDb: 63,
        crestDb: 9,
        diaryEntry: {isExcluded: true, note: 'I shut the door'},
      },
    ],
  },
  ...[5, 1].map(daysAgo => ({
    startedAt: getInstant(now, daysAgo, '22:35'),
    durationSec: 42 + daysAgo,
    recordedSound: 'footsteps' as const,
    note: 'Heavy footsteps above the bedroom',
    reportTag: true,
  })),
];

/** Three weeks in a flat below a noisy neighbour. The last night began two days ago, so it has always ended. */
export const createSampleHistory = (now: number): SampleSession[] => [
  ...Object.entries(BOUT_COUNTS).flatMap(([daysAgo, boutCount]) => createNight(now, Number(daysAgo), boutCount)),
  ...createDaytimeSessions(now),
];
