import fc from 'fast-check';

import {createBackgroundTracker} from '../../../core/acoustics/backgroundLevel';
import {createEventDetector, detectEvents} from '../../../core/acoustics/events';
import {createRandom} from '../../../dev/sound/random';
import {synthesiseLevels} from '../../support/syntheticLevels';

const detectRanges = (scene, thresholdDb = 10) =>
  detectEvents(synthesiseLevels(scene), thresholdDb).map(event => [event.startSec, event.endSec]);

const createSources = (ranges, levelDb) => ranges.map(([startSec, endSec]) => ({startSec, endSec, levelDb}));

describe('detectEvents', () => {
  it('finds five bouts of footsteps in a quiet hour', () => {
    const sources = [300, 900, 1500, 2400, 3200].map(startSec => ({
      startSec,
      endSec: startSec + 20,
      levelDb: 48,
      crestDb: 8,
    }));
    expect(detectEvents(synthesiseLevels({durationSec: 3600, sources}), 10)).toEqual(
      sources.map(({startSec, endSec}) => ({startSec, endSec, maxDb: 56})),
    );
  });

  it('includes a level exactly at the threshold, which is adjustable', () => {
    const sources = [...createSources([[100, 101]], 38), ...createSources([[200, 201]], 37.9)];
    expect(detectRanges({durationSec: 300, sources})).toEqual([[100, 101]]);
    expect(detectRanges({durationSec: 300, sources}, 9)).toHaveLength(2);
    expect(detectRanges({durationSec: 300, sources}, 11)).toEqual([]);
  });

  it('merges across a gap of 4 s but not of 5 s', () => {
    const sources = createSources(
      [
        [60, 62],
        [66, 68],
        [73, 75],
      ],
      50,
    );
    expect(detectRanges({durationSec: 120, sources})).toEqual([
      [60, 68],
      [73, 75],
    ]);
  });

  it.each([
    ['an hour of music', 4800, [[600, 4200]]],
    ['music from 5 s after Start until Stop', 3600, [[5, 3600]]],
    ['music at Start that ends 5 s before Stop', 3605, [[0, 3600]]],
    [
      'music at Start and at Stop with a pause of 12 s',
      1212,
      [
        [0, 600],
        [612, 1212],
      ],
    ],
    ['noise at Start of a 10 s session', 10, [[0, 8]]],
    [
      'a knock soon after the noise at Start',
      400,
      [
        [0, 200],
        [208, 209],
      ],
    ],
  ])('finds exactly %s', (_title, durationSec, expectedRanges) => {
    expect(detectRanges({durationSec, jitterDb: 1, sources: createSources(expectedRanges, 50)})).toEqual(
      expectedRanges,
    );
  });

  it('does not raise the background during the short quiet passages of long music', () => {
    const getLevelDb = index => (index < 60 ? 28 : index % 10 < 6 ? 40 : 36);
    expect(detectRanges({durationSec: 3656, backgroundDb: getLevelDb})).toEqual([[60, 3656]]);
  });

  it.each([
    ['a steady background', () => 33],
    ['a 5 dB step up', index => (index < 1800 ? 30 : 35)],
    ['a 5 dB step down', index => (index < 1800 ? 35 : 30)],
    ['a 5 dB step every ten minutes', index => 25 + 5 * Math.floor(index / 600)],
    ['a rise of 20 dB over an hour', index => 25 + index / 180],
    ['a fall of 20 dB over an hour', index => 45 - index / 180],
    ['dropouts of 2 s at Start, midway and at Stop', index => (index % 1799 < 2 ? 20 : 45)],
  ])('finds no event in %s', (_title, backgroundDb) => {
    for (let seed = 1; seed <= 20; seed++) {
      expect(detectRanges({durationSec: 3600, backgroundDb, jitterDb: 1, seed})).toEqual([]);
    }
  });

  it('ignores a 5 dB step in a strongly fluctuating background, but not a knock just after it', () => {
    const scene = {durationSec: 3600, jitterDb: 2, backgroundDb: index => (index < 1800 ? 30 : 35)};
    for (let seed = 1; seed <= 20; seed++) {
      expect(detectRanges({...scene, seed, sources: createSources([[1810, 1812]], 50)})).toEqual([[1810, 1812]]);
    }
  });

  it('keeps the whole of a faint event after which the background is higher', () => {
    const scene = {durationSec: 3600, backgroundDb: index => (index < 1800 ? 28 : 31)};
    expect(detectRanges({...scene, sources: createSources([[600, 1800]], 39)})).toEqual([[600, 1800]]);
  });

  it('finds at least 95% of events 15 dB above a drifting background within 2 s, and nothing else', () => {
    let sourceCount = 0;
    let matchCount = 0;
    let eventCount = 0;
    for (let seed = 1; seed <= 100; seed++) {
      const getRandom = createRandom(seed);
      const [meanDb, phase] = [25 + 25 * getRandom(), 7 * getRandom()];
      const backgroundDb = index => meanDb + 3 * Math.sin(phase + index / 600);
      const sources = [];
      for (let startSec = seed % 4 === 0 ? 0 : 20; startSec < 3000;) {
        const endSec = startSec + Math.ceil(600 ** getRandom());
        const crestDb = 8 * getRandom();
        sources.push({startSec, endSec, crestDb, levelDb: backgroundDb(startSec) + 15 - crestDb});
        startSec = endSec + 6 + Math.floor(200 * getRandom());
      }
      const ranges = detectRanges({durationSec: 3700, backgroundDb, jitterDb: 1.5, sources, seed});
      sourceCount += sources.length;
      eventCount += ranges.length;
      matchCount += sources.filter(source =>
        ranges.some(
          ([startSec, endSec]) => Math.abs(startSec - source.startSec) <= 2 && Math.abs(endSec - source.endSec) <= 2,
        ),
      ).length;
    }
    expect(matchCount / sourceCount).toBeGreaterThanOrEqual(0.95);
    expect(matchCount / eventCount).toBeGreaterThanOrEqual(0.95);
  });

  it('returns no event for an empty series', () => {
    expect(detectRanges({durationSec: 0})).toEqual([]);
  });
});

describe('createEventDetector', () => {
  it('flags the same seconds while streaming when the session starts quietly', () => {
    const sources = createSources(
      [
        [10, 12],
        [100, 3700],
      ],
      50,
    );
    const {laeq, lafmax} = synthesiseLevels({durationSec: 4000, jitterDb: 1, sources});
    const detector = createEventDetector(10);
    const flags = Array.from(laeq, (level, index) => detector.addSecond(level, lafmax[index]));
    expect(flags).toEqual(Array.from(laeq, level => level > 400));
  });
});

describe('createBackgroundTracker', () => {
  it('equals the LA90 of the sorted last 300 values', () => {
    const levelsArbitrary = fc.array(fc.integer({min: 200, max: 1300}), {minLength: 1, maxLength: 700, size: 'max'});
    fc.assert(
      fc.property(levelsArbitrary, levels => {
        const updateBackground = createBackgroundTracker();
        const expectedLevels = levels.map((_, index) => {
          const window = Int16Array.from(levels.slice(Math.max(0, index - 299), index + 1)).sort();
          return window[Math.ceil(window.length / 10) - 1];
        });
        expect(levels.map(level => updateBackground(level))).toEqual(expectedLevels);
      }),
      {seed: 1, numRuns: 20},
    );
  });
});
