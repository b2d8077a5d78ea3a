import {closeSync, openSync} from 'node:fs';

import {DEFAULT_EVENT_THRESHOLD_DB, detectEvents} from '../core/acoustics/events';
import {decodeLevelSeries, encodeSeconds} from '../core/acoustics/levelSeries';
import {createMeter, type MeterSecond} from '../core/acoustics/meter';
import {createLevelAccumulator} from '../core/acoustics/statistics';
import {openWav} from './wavReader';

function createChannelMeter(sampleRateHz: number, fullScaleDb: number) {
  const seconds: MeterSecond[] = [];
  const meter = createMeter({sampleRateHz, fullScaleDb, offsetDb: 0}, {onSecond: second => seconds.push(second)});

  function getResult() {
    const accumulator = createLevelAccumulator();
    seconds.forEach(accumulator.addSecond);
    return {
      ...accumulator.getStatistics(meter.getPartialSecondMaxDb()),
      levelsDb: seconds.map(second => second.laeqDb),
      maxLevelsDb: seconds.map(second => second.lafmaxDb),
      cWeightedLevelsDb: seconds.map(second => second.lceqDb),
      events: detectEvents(decodeLevelSeries(encodeSeconds(seconds)), DEFAULT_EVENT_THRESHOLD_DB),
    };
  }

  return {process: meter.process, getResult};
}

/** Returns the levels of the loudest channel. A downmix would read low when a channel is unused or out of phase. */
export function measureWav(path: string, fullScaleDb: number) {
  const fileDescriptor = openSync(path, 'r');
  try {
    const {sampleRateHz, channelCount, readChannels} = openWav(fileDescriptor);
    const meters = Array.from({length: channelCount}, () => createChannelMeter(sampleRateHz, fullScaleDb));
    for (let channels = readChannels(); channels; channels = readChannels()) {
      channels.forEach((samples, channelIndex) => meters[channelIndex].process(samples));
    }
    const result = meters
      .map(meter => meter.getResult())
      .reduce((loudest, candidate) => (candidate.avgLeqDb > loudest.avgLeqDb ? candidate : loudest));
    if (result.durationSec === 0) throw new Error('the WAV file must hold at least one second of audio');
    return result;
  } finally {
    closeSync(fileDescriptor);
  }
}
