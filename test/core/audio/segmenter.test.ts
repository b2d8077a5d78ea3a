import fc from 'fast-check';

import {createSegmenter} from '../../../core/audio/segmenter';

const DURATION_SEC = 42;

function listRecordedSeconds(eventSeconds, chunkDurationSec) {
  const segments = [];
  const segmenter = createSegmenter('events', segment => segments.push(segment));
  const chunk = new Int16Array(chunkDurationSec * 48_000);
  const markEvents = (startSec, endSec) =>
    eventSeconds.filter(second => second >= startSec && second < endSec).forEach(segmenter.markEventSecond);

  markEvents(-Infinity, 0);
  for (let startSec = 0; startSec < DURATION_SEC; startSec += chunkDurationSec) {
    segmenter.write(chunk);
    markEvents(startSec, startSec + chunkDurationSec);
  }
  markEvents(DURATION_SEC, Infinity);
  segmenter.flush();
  return segments.flatMap(({startSec, blocks}) => blocks.map((_, index) => startSec + index));
}

test('events mode keeps 5 s before and after an event, and nothing without one', () => {
  expect(listRecordedSeconds([18], 1)).toEqual([13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23]);
  expect(listRecordedSeconds([], 1)).toEqual([]);
});

test('events mode keeps every margin, plus only gaps inside one segment, at any chunk size', () => {
  const eventsArbitrary = fc.array(fc.integer({min: -7, max: DURATION_SEC + 6}), {maxLength: 4});
  const property = fc.property(eventsArbitrary, fc.constantFrom(1, 2, 7, 21), (eventSeconds, chunkDurationSec) => {
    const allSeconds = Array.from({length: DURATION_SEC}, (_, second) => second);
    const marginSeconds = allSeconds.filter(second => eventSeconds.some(event => Math.abs(event - second) <= 5));
    const expectedSeconds = allSeconds.filter(second => {
      const segmentSeconds = marginSeconds.filter(other => Math.floor(other / 5) === Math.floor(second / 5));
      return second >= Math.min(...segmentSeconds) && second <= Math.max(...segmentSeconds);
    });
    expect(listRecordedSeconds(eventSeconds, chunkDurationSec)).toEqual(expectedSeconds);
  });
  fc.assert(property, {
    seed: 1,
    numRuns: 30,
    examples: [
      [[5, 18], 1],
      [[19], 1],
      [[44], 21],
    ],
  });
});
