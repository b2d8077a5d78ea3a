import type {LevelSeries} from '../../core/acoustics/levelSeries';
import {createRandom} from '../../dev/sound/random';

interface NoiseSource {
  startSec: number;
  endSec: number;
  levelDb: number;
  /** LAFmax minus LAeq. */
  crestDb?: number;
}

interface Scene {
  durationSec: number;
  backgroundDb?: number | ((secondIndex: number) => number);
  /** Each second deviates uniformly by up to this much, and its LAFmax is up to twice this much higher. */
  jitterDb?: number;
  sources?: NoiseSource[];
  seed?: number;
}

/** Builds one-second levels in which each second takes the louder of the background and the sources. */
export function synthesiseLevels({durationSec, backgroundDb = 28, jitterDb = 0, sources = [], seed = 1}: Scene) {
  const getRandom = createRandom(seed);
  const series: LevelSeries = {
    laeq: new Int16Array(durationSec),
    lafmax: new Int16Array(durationSec),
    lceq: new Int16Array(durationSec),
  };
  function mixSecond(index: number, levelDb: number, crestDb = 0) {
    const laeqDb = levelDb + jitterDb * (2 * getRandom() - 1);
    const lafmaxDb = laeqDb + crestDb + 2 * jitterDb * getRandom();
    series.laeq[index] = Math.max(series.laeq[index], Math.round(laeqDb * 10));
    series.lafmax[index] = Math.max(series.lafmax[index], Math.round(lafmaxDb * 10));
    series.lceq[index] = series.laeq[index] + 50;
  }
  for (let index = 0; index < durationSec; index++) {
    mixSecond(index, typeof backgroundDb === 'number' ? backgroundDb : backgroundDb(index));
  }
  for (const {startSec, endSec, levelDb, crestDb} of sources) {
    for (let index = startSec; index < endSec; index++) mixSecond(index, levelDb, crestDb);
  }
  return series;
}
