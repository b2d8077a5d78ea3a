import {createNativeAudioPlayback} from '../../../../App/Services/Native/NativeAudioPlayback';

function createFixture(loadError = null) {
  let isLoaded = loadError === null;
  const sound = {
    isLoaded: () => isLoaded,
    getDuration: () => 60,
    getCurrentTime: jest.fn(callback => isLoaded && callback(12.5)),
    play: jest.fn(),
    release: () => (isLoaded = false),
  };
  const SoundClass = jest.fn((_path, _basePath, callback) => {
    void Promise.resolve(loadError).then(callback);
    return sound;
  });
  SoundClass.setCategory = jest.fn();
  const loadPlayer = () => createNativeAudioPlayback(SoundClass).loadWavFile('/cache/clip.wav');
  return {sound, SoundClass, loadPlayer, emitEnd: () => sound.play.mock.calls[0][0](true)};
}

test('plays in the Playback category, and releases the player when the file ends', async () => {
  const {sound, SoundClass, loadPlayer, emitEnd} = createFixture();
  const player = await loadPlayer();
  expect(SoundClass.setCategory).toHaveBeenCalledWith('Playback');
  expect(SoundClass).toHaveBeenCalledWith('/cache/clip.wav', '', expect.any(Function));
  const handleEnd = jest.fn();
  player.play(handleEnd);
  expect(await player.getPositionSec()).toBe(12.5);
  emitEnd();
  emitEnd();
  expect(handleEnd).toHaveBeenCalledTimes(1);
  expect(sound.isLoaded()).toBe(false);
  expect(await player.getPositionSec()).toBe(60);
});

test('reports no end after release and keeps the last valid position', async () => {
  const {sound, loadPlayer, emitEnd} = createFixture();
  const player = await loadPlayer();
  const handleEnd = jest.fn();
  player.play(handleEnd);
  await player.getPositionSec();
  sound.getCurrentTime.mockImplementationOnce(callback => callback(-1));
  expect(await player.getPositionSec()).toBe(12.5);
  player.release();
  emitEnd();
  expect(handleEnd).not.toHaveBeenCalled();
  expect(await player.getPositionSec()).toBe(12.5);
});

test('rejects with the cause of a load failure', async () => {
  await expect(createFixture({code: -1, message: 'resource not found'}).loadPlayer()).rejects.toThrow(
    'resource not found',
  );
});
