import {createNativeLocation} from '../../../../App/Services/Native/NativeLocation';

const OPTIONS = {isHighAccuracy: false, timeoutMs: 5000, maximumAgeMs: 60_000};

test('requests a bounded fix without a permission prompt, and rejects with the cause of a failure', async () => {
  const getCurrentPosition = jest
    .fn()
    .mockImplementationOnce(onSuccess => onSuccess({coords: {latitude: 37.5, longitude: 127, accuracy: 20}}))
    .mockImplementationOnce((_onSuccess, onError) => onError({code: 3, message: 'Location request timed out'}));
  const setRNConfiguration = jest.fn();
  const location = createNativeLocation({setRNConfiguration, getCurrentPosition});
  expect(await location.getPosition(OPTIONS)).toEqual({lat: 37.5, lon: 127, accuracyM: 20});
  await expect(location.getPosition(OPTIONS)).rejects.toThrow('Location request timed out');
  expect(setRNConfiguration).toHaveBeenCalledWith(expect.objectContaining({skipPermissionRequests: true}));
  expect(getCurrentPosition.mock.lastCall[2]).toEqual({enableHighAccuracy: false, timeout: 5000, maximumAge: 60_000});
});
