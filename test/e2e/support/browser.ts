import {writeFileSync} from 'node:fs';

import {WaveFile} from 'wavefile';

import {CAPTURE_SAMPLE_RATE_HZ} from '../../../App/Services/AudioCaptureService';
import {CHROMIUM_ARGUMENTS, findChromium} from '../../../dev/server/chromium';
import {createToneGenerator, readSamples} from '../../../dev/sound/generators';

export const PHONE_CONTEXT_OPTIONS = {viewport: {width: 390, height: 844}, locale: 'en-GB', timezoneId: 'UTC'};

export const createLaunchOptions = (extraArguments: string[] = []) => ({
  executablePath: findChromium(),
  args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
});

export function encodeWav(samples: Int16Array) {
  const wav = new WaveFile();
  wav.fromScratch(1, CAPTURE_SAMPLE_RATE_HZ, '16', samples);
  return wav.toBuffer();
}

/** Chromium's fake input device loops the file at `wavPath`, which it reads each time a capture starts. */
export function createFakeMicrophone(wavPath: string) {
  const setSamples = (samples: Int16Array) => writeFileSync(wavPath, encodeWav(samples));
  return {
    chromiumArguments: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${wavPath}`,
    ],
    setSamples,
    setTone: ({levelDb = 60, frequencyHz = 1000} = {}) =>
      setSamples(readSamples(createToneGenerator(levelDb, frequencyHz), CAPTURE_SAMPLE_RATE_HZ)),
  };
}
