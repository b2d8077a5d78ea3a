import {computeLevel, FULL_SCALE_AMPLITUDE, type LevelCalibration} from './statistics';
import {getWeightingFilter} from './weighting';

const FAST_TIME_CONSTANT_SEC = 0.125;
const READINGS_PER_SECOND = 10;
/** The Fast detector advances once per block of about 1 ms. Each length divides 100 ms exactly. */
const DETECTOR_BLOCK_LENGTHS: Record<number, number> = {44_100: 49, 48_000: 48};

export interface MeterSecond {
  laeqDb: number;
  lafmaxDb: number;
  /** The lowest reading. Null in the meter's first second: the Fast detector starts at zero. */
  lafminDb: number | null;
  lceqDb: number;
  isClipped: boolean;
  isAllZero: boolean;
}

interface MeterListener {
  /** The A-weighted Fast level, every 100 ms. A second's last reading precedes its `onSecond`. */
  onReading?(levelDb: number): void;
  onSecond?(second: MeterSecond): void;
}

/** Mono samples in 16-bit units. Floating point keeps the resolution of deeper formats. */
type MeterSamples = Int16Array | Float64Array;

export interface Meter {
  /** Results do not depend on how the signal is split into chunks. */
  process(samples: MeterSamples): void;
  /** The Fast maximum since the last complete second. */
  getPartialSecondMaxDb(): number;
}

export function createMeter(options: LevelCalibration & {sampleRateHz: number}, listener: MeterListener): Meter {
  const {sampleRateHz} = options;
  const filter = getWeightingFilter(sampleRateHz);
  const readingLength = sampleRateHz / READINGS_PER_SECOND;
  const detectorBlockLength = DETECTOR_BLOCK_LENGTHS[sampleRateHz];
  const detectorDecay = Math.exp(-detectorBlockLength / (FAST_TIME_CONSTANT_SEC * sampleRateHz));
  // Filter gains and the detector's input gain apply per result, outside the sample loop.
  const detectorGain = (filter.gainA ** 2 * (1 - detectorDecay)) / detectorBlockLength;
  const computeFastLevel = (detectorValue: number) => computeLevel(detectorValue * detectorGain, options);

  const filterState = new Float64Array(6);
  const totals = {blockEnergy: 0, energyA: 0, energyC: 0, detector: 0, detectorMax: 0, isClipped: false};
  let sampleCount = 0;
  let minReadingDb = Infinity;
  let isAllZero = true;

  // Hermes has no JIT: state lives in locals, and unary plus lets its compiler emit number-only instructions.
  function filterSamples(samples: MeterSamples, startIndex: number, endIndex: number) {
    const k20 = +filter.highPass20Hz;
    const k108 = +filter.highPass108Hz;
    const k738 = +filter.highPass738Hz;
    const b1 = +filter.lowPass.b1;
    const b2 = +filter.lowPass.b2;
    const a1 = +filter.lowPass.a1;
    const a2 = +filter.lowPass.a2;
    const clipHigh = FULL_SCALE_AMPLITUDE - 1;
    const clipLow = 1 - FULL_SCALE_AMPLITUDE;
    let z0 = +filterState[0];
    let z1 = +filterState[1];
    let z2 = +filterState[2];
    let z3 = +filterState[3];
    let z4 = +filterState[4];
    let z5 = +filterState[5];
    let blockEnergy = +totals.blockEnergy;
    let energyC = +totals.energyC;
    let {energyA, detector, detectorMax} = totals;

    let index = +startIndex;
    let blockEndIndex = index + detectorBlockLength - (sampleCount % detectorBlockLength);
    for (; index < endIndex; blockEndIndex += detectorBlockLength) {
      const stopIndex = +(blockEndIndex < endIndex ? blockEndIndex : endIndex);
      for (; index < stopIndex; index += 1) {
        const input = +samples[index];
        if (input >= clipHigh || input <= clipLow) totals.isClipped = true;
        const stage1 = input - z0;
        z0 += k20 * stage1;
        const stage2 = stage1 - z1;
        z1 += k20 * stage2;
        const weightedC = stage2 + z2;
        z2 = b1 * stage2 + z3 - a1 * weightedC;
        z3 = b2 * stage2 - a2 * weightedC;
        energyC += weightedC * weightedC;
        const stage4 = weightedC - z4;
        z4 += k108 * stage4;
        const weightedA = stage4 - z5;
        z5 += k738 * weightedA;
        blockEnergy += weightedA * weightedA;
      }
      if (index === blockEndIndex) {
        detector = detector * detectorDecay + blockEnergy;
        if (detector > detectorMax) detectorMax = detector;
        energyA += blockEnergy;
        blockEnergy = 0;
      }
    }

    filterState.set([z0, z1, z2, z3, z4, z5]);
    Object.assign(totals, {blockEnergy, energyA, energyC, detector, detectorMax});
  }

  function completeSecond() {
    const second: MeterSecond = {
      laeqDb: computeLevel((totals.energyA * filter.gainA ** 2) / sampleRateHz, options),
      lafmaxDb: computeFastLevel(totals.detectorMax),
      lafminDb: sampleCount > sampleRateHz ? minReadingDb : null,
      lceqDb: computeLevel((totals.energyC * filter.gainC ** 2) / sampleRateHz, options),
      isClipped: totals.isClipped,
      isAllZero,
    };
    // Otherwise the state decays into subnormal numbers, which are many times slower.
    if (isAllZero) filterState.fill(0);
    Object.assign(totals, {energyA: 0, energyC: 0, detectorMax: totals.detector, isClipped: false});
    minReadingDb = Infinity;
    isAllZero = true;
    listener.onSecond?.(second);
  }

  function completeReading() {
    const levelDb = computeFastLevel(totals.detector);
    minReadingDb = Math.min(minReadingDb, levelDb);
    listener.onReading?.(levelDb);
    if (sampleCount % sampleRateHz === 0) completeSecond();
  }

  return {
    process(samples) {
      for (let startIndex = 0; startIndex < samples.length;) {
        const endIndex = Math.min(samples.length, startIndex + readingLength - (sampleCount % readingLength));
        for (let index = startIndex; isAllZero && index < endIndex; index++) isAllZero = samples[index] === 0;
        filterSamples(samples, startIndex, endIndex);
        sampleCount += endIndex - startIndex;
        startIndex = endIndex;
        if (sampleCount % readingLength === 0) completeReading();
      }
    },

    getPartialSecondMaxDb: () =>
      computeFastLevel(Math.max(totals.detectorMax, totals.detector * detectorDecay + totals.blockEnergy)),
  };
}
