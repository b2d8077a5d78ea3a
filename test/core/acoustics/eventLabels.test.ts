import fc from 'fast-check';

import {getExcludedRanges, labelEvents} from '../../../core/acoustics/eventLabels';
import {detectEvents} from '../../../core/acoustics/events';
import {synthesiseLevels} from '../../support/syntheticLevels';

const STARTED_AT = 1_800_000_000_123;

const createEntry = (startSec, endSec, fields) => ({
  id: `entry ${startSec}-${endSec}`,
  kind: 'event',
  startedAt: STARTED_AT + startSec * 1000,
  endedAt: STARTED_AT + endSec * 1000,
  noiseType: null,
  room: null,
  effect: null,
  isExcluded: false,
  ...fields,
});

function findEvents(sources, entries, thresholdDb = 10) {
  const series = synthesiseLevels({durationSec: 600, sources});
  return labelEvents(detectEvents(series, thresholdDb), series, STARTED_AT, entries);
}

const listSeconds = ranges =>
  ranges.flatMap(({startSec, endSec}) => Array.from({length: endSec - startSec}, (_, index) => startSec + index));

it.each([6, 10, 20])('keeps a label and an exclusion at a threshold of %d dB', thresholdDb => {
  const sources = [100, 300].flatMap(startSec => [
    {startSec: startSec - 2, endSec: startSec + 13, levelDb: 35},
    {startSec, endSec: startSec + 10, levelDb: 42},
    {startSec: startSec + 4, endSec: startSec + 6, levelDb: 60},
  ]);
  const entries = [createEntry(100, 110, {noiseType: 'dog'}), createEntry(300, 310, {isExcluded: true})];
  expect(findEvents(sources, entries, thresholdDb)).toMatchObject([
    {noiseType: 'dog', isExcluded: false, entryId: entries[0].id},
    {noiseType: null, isExcluded: true, entryId: entries[1].id},
  ]);
});

it('splits a long event at an exclusion and omits the excluded maximum', () => {
  const sources = [
    {startSec: 100, endSec: 500, levelDb: 45},
    {startSec: 200, endSec: 203, levelDb: 80},
  ];
  expect(
    findEvents(sources, [createEntry(100, 500, {noiseType: 'music'}), createEntry(200, 203, {isExcluded: true})]),
  ).toMatchObject([
    {startSec: 100, endSec: 200, maxDb: 45, isExcluded: false, noiseType: 'music'},
    {startSec: 200, endSec: 203, maxDb: 80, isExcluded: true, noiseType: null},
    {startSec: 203, endSec: 500, maxDb: 45, isExcluded: false, noiseType: 'music'},
  ]);
});

it('fills empty fields from the entry of the session, and ignores unmeasured entries', () => {
  const sources = [100, 300].map(startSec => ({startSec, endSec: startSec + 5, levelDb: 60}));
  const entries = [
    createEntry(0, 600, {kind: 'session', noiseType: 'footsteps', room: 'bedroom'}),
    createEntry(100, 105, {noiseType: 'dog'}),
    createEntry(290, 310, {kind: 'unmeasured', noiseType: 'music'}),
  ];
  expect(findEvents(sources, entries)).toMatchObject([
    {noiseType: 'dog', room: 'bedroom'},
    {noiseType: 'footsteps', room: 'bedroom', entryId: null},
  ]);
});

it('partitions the events and never counts an excluded second', () => {
  const rangesArbitrary = fc.array(fc.tuple(fc.integer({min: -20, max: 620}), fc.integer({min: 1, max: 90})));
  fc.assert(
    fc.property(rangesArbitrary, rangesArbitrary, (noiseRanges, exclusions) => {
      const sources = noiseRanges.map(([startSec, durationSec]) => ({
        startSec,
        endSec: startSec + durationSec,
        levelDb: 40 + durationSec,
      }));
      const entries = exclusions.map(([startSec, durationSec]) =>
        createEntry(startSec, startSec + durationSec, {isExcluded: true}),
      );
      const isExcluded = second =>
        exclusions.some(([startSec, durationSec]) => second >= startSec && second < startSec + durationSec);
      const events = findEvents(sources, entries);

      expect(listSeconds(getExcludedRanges(entries, STARTED_AT, 600))).toEqual(
        listSeconds([{startSec: 0, endSec: 600}]).filter(isExcluded),
      );
      expect(listSeconds(events)).toEqual(listSeconds(findEvents(sources, [])));
      expect(listSeconds(events.filter(event => !event.isExcluded)).filter(isExcluded)).toEqual([]);
      expect(events.filter(event => event.isExcluded && !event.entryId)).toEqual([]);
    }),
    {seed: 1},
  );
});
