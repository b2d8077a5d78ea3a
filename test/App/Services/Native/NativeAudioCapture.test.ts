import {EventEmitter} from 'node:events';

import * as base64 from 'base64-js';

import {MicrophoneBusyError} from '../../../../App/Services/AudioCaptureService';
import {createNativeAudioCapture} from '../../../../App/Services/Native/NativeAudioCapture';

function createFixture(platform = 'android') {
  const emitter = new EventEmitter();
  const library = {
    init: jest.fn(),
    start: jest.fn().mockResolvedValue(undefined),
    stop: jest.fn().mockResolvedValue(undefined),
    on(eventName, callback) {
      emitter.on(eventName, callback);
      return {remove: () => emitter.off(eventName, callback)};
    },
  };
  const events = [];
  const capture = createNativeAudioCapture(library, base64, platform);
  const emitChunk = (...samples) =>
    emitter.emit('data', Buffer.from(Int16Array.from(samples).buffer).toString('base64'));
  const startCapture = () =>
    capture.start({onChunk: samples => events.push([...samples]), onInterruption: () => events.push('interruption')});
  async function startWithChunk(...samples) {
    const startResult = startCapture();
    emitChunk(...samples);
    await startResult;
  }
  const emitInterruption = () => emitter.emit('interruption', 'A call is in progress');
  return {capture, library, emitter, events, emitChunk, emitInterruption, startCapture, startWithChunk};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('configures 48 kHz mono 16-bit capture and subscribes before it starts the library', async () => {
  const {library, events, emitChunk, startCapture} = createFixture();
  library.start.mockImplementation(async () => {
    expect(library.init).toHaveBeenCalledWith({sampleRate: 48_000, channels: 1, bitsPerSample: 16, audioSource: 6});
    emitChunk(7);
  });
  await startCapture();
  expect(events).toEqual([[7]]);
});

test.each([
  ['android', 112.35],
  ['ios', 116.7],
])('reports the full-scale level of %s', (platform, expectedFullScaleDb) => {
  expect(createFixture(platform).capture.fullScaleDb).toBe(expectedFullScaleDb);
});

test('delivers chunks in order, then one interruption and nothing more, and releases the microphone', async () => {
  const {library, emitter, events, emitChunk, emitInterruption, startWithChunk} = createFixture();
  await startWithChunk(-32768, -1, 32767);
  emitChunk(258);
  emitInterruption();
  emitChunk(3);
  emitInterruption();
  expect(events).toEqual([[-32768, -1, 32767], [258], 'interruption']);
  expect(library.stop).toHaveBeenCalledTimes(1);
  expect(emitter.eventNames()).toEqual([]);
});

test('rejects as busy when the library does, and can start afterwards', async () => {
  const {library, emitter, events, startCapture, startWithChunk} = createFixture();
  library.start.mockRejectedValueOnce(Object.assign(new Error('did not start'), {code: 'E_MICROPHONE_BUSY'}));
  await expect(startCapture()).rejects.toThrow(MicrophoneBusyError);
  expect(emitter.eventNames()).toEqual([]);
  await jest.advanceTimersByTimeAsync(0);
  await startWithChunk(1);
  expect(events).toEqual([[1]]);
});

test('passes other start failures on unchanged', async () => {
  const {library, startCapture} = createFixture();
  const error = new Error('module is not linked');
  library.start.mockRejectedValueOnce(error);
  await expect(startCapture()).rejects.toBe(error);
});

test('treats an interruption before any audio as a busy microphone', async () => {
  const {library, events, emitInterruption, startCapture} = createFixture();
  const startResult = startCapture();
  await jest.advanceTimersByTimeAsync(100);
  emitInterruption();
  await expect(startResult).rejects.toThrow(MicrophoneBusyError);
  expect(events).toEqual([]);
  expect(library.stop).toHaveBeenCalledTimes(1);
});

test('resolves after 2 s without a chunk, and reports a later interruption to the listener', async () => {
  const {events, emitInterruption, startCapture} = createFixture();
  const handleStart = jest.fn();
  void startCapture().then(handleStart);
  await jest.advanceTimersByTimeAsync(1999);
  expect(handleStart).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleStart).toHaveBeenCalled();
  emitInterruption();
  expect(events).toEqual(['interruption']);
});

test('stops the library once however often stop is called, and not before a start', async () => {
  const {capture, library, events, emitChunk, startWithChunk} = createFixture();
  await capture.stop();
  expect(library.stop).not.toHaveBeenCalled();
  await startWithChunk(1);
  await Promise.all([capture.stop(), capture.stop()]);
  await capture.stop();
  emitChunk(2);
  expect(library.stop).toHaveBeenCalledTimes(1);
  expect(events).toEqual([[1]]);
});

test('a stop during start settles the start, whose late failure leaves the next capture running', async () => {
  const {capture, library, events, emitChunk, startCapture, startWithChunk} = createFixture();
  library.start.mockReturnValueOnce(new Promise((_resolve, reject) => setTimeout(reject, 500, new Error('late'))));
  await Promise.all([startCapture(), capture.stop()]);
  await startWithChunk(1);
  await jest.advanceTimersByTimeAsync(500);
  emitChunk(2);
  expect(events).toEqual([[1], [2]]);
});

test('keeps the events of a capture that is still stopping from the next listener', async () => {
  const {capture, library, events, emitChunk, emitInterruption, startCapture, startWithChunk} = createFixture();
  await startWithChunk(1);
  library.stop.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 100)));
  void capture.stop();
  const startResult = startCapture();
  emitChunk(2);
  emitInterruption();
  await jest.advanceTimersByTimeAsync(100);
  emitChunk(3);
  await startResult;
  expect(events).toEqual([[1], [3]]);
});

test('refuses a second start without affecting the running capture', async () => {
  const {library, events, emitChunk, startCapture, startWithChunk} = createFixture();
  await startWithChunk(1);
  await expect(startCapture()).rejects.toThrow('while a capture is running');
  emitChunk(2);
  expect(events).toEqual([[1], [2]]);
  expect(library.start).toHaveBeenCalledTimes(1);
});
