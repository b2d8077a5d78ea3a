import {existsSync} from 'node:fs';

import {createNativeBackgroundTask} from '../../../../App/Services/Native/NativeBackgroundTask';

const NOTIFICATION = {title: 'Measuring', description: 'The microphone is on'};

function createFixture(platform = 'android') {
  let isRunning = false;
  const library = {
    isRunning: () => isRunning,
    start: jest.fn(async () => void (isRunning = true)),
    stop: jest.fn(async () => void (isRunning = false)),
  };
  const runHeadlessTask = () => void library.start.mock.lastCall[0]();
  return {library, runHeadlessTask, backgroundTask: createNativeBackgroundTask(library, platform)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts one microphone service, and stops it only after it has reached the foreground', async () => {
  const {library, runHeadlessTask, backgroundTask} = createFixture();
  const {start, stop} = backgroundTask;
  const results = Promise.all([start(NOTIFICATION), start(NOTIFICATION), stop(), stop()]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(library.stop).not.toHaveBeenCalled();
  runHeadlessTask();
  await results;
  expect(library.start).toHaveBeenCalledTimes(1);
  expect(library.stop).toHaveBeenCalledTimes(1);

  const {taskIcon, ...options} = library.start.mock.lastCall[1];
  expect(options).toMatchObject({taskTitle: 'Measuring', foregroundServiceType: ['microphone']});
  expect(existsSync(`android/app/src/main/res/${taskIcon.type}/${taskIcon.name}.xml`)).toBe(true);
});

test('rejects when Android never runs the service, and can start it afterwards', async () => {
  const {library, runHeadlessTask, backgroundTask} = createFixture();
  await Promise.all([
    expect(backgroundTask.start(NOTIFICATION)).rejects.toThrow('timed out'),
    jest.runAllTimersAsync(),
  ]);
  const startResult = backgroundTask.start(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(0);
  runHeadlessTask();
  await startResult;
  expect(library.start).toHaveBeenCalledTimes(2);
});

test('does not use the library on iOS', async () => {
  const {library, backgroundTask} = createFixture('ios');
  await backgroundTask.start(NOTIFICATION);
  await backgroundTask.stop();
  expect(library.start).not.toHaveBeenCalled();
  expect(library.stop).not.toHaveBeenCalled();
});
