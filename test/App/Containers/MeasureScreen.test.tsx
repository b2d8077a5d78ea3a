import {act, fireEvent, screen} from '@testing-library/react-native';

import {setForeground} from '../../../App/Stores/Runtime/Actions';
import {createTestServices} from '../../support/createTestServices';
import {beginMeasurement} from '../../support/measurement';
import {renderTestApp} from '../../support/renderTestApp';

/** A host element gets a new props object whenever its component renders. */
async function findRenderedElements(emitAudio) {
  const listHostElements = () => screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
  const previousProps = new Set(listHostElements().map(element => element.props));
  await act(emitAudio);
  return listHostElements().filter(element => !previousProps.has(element.props));
}

it('renders only the number and statistics for a reading, and the graph once a second', async () => {
  const app = await renderTestApp();
  await beginMeasurement(app);
  const {emitTone} = app.services.audioCapture;
  await act(() => emitTone({levelDb: 45, durationSec: 2}));

  const readingElements = await findRenderedElements(() => emitTone({levelDb: 75, durationSec: 0.9}));
  expect(readingElements.filter(element => element.type === 'Text').map(element => element.props.children)).toEqual([
    '75.0',
    'dB(A)',
    'Very loud',
    'Max',
    '75.0',
  ]);
  expect(readingElements.filter(element => element.props.role === 'img')).toHaveLength(0);

  const secondElements = await findRenderedElements(() => emitTone({levelDb: 75, durationSec: 0.1}));
  expect(secondElements.filter(element => element.props.role).map(element => element.props.role)).toEqual(['img']);
});

it('remembers a refusal that the system reports only as denied, until the permission is granted', async () => {
  const services = createTestServices();
  services.permissions.statuses.microphone = 'denied';
  const app = await renderTestApp({services, settings: {refusedPermissions: ['microphone']}});
  fireEvent.press(await screen.findByRole('button', {name: 'Open settings'}));
  expect(services.permissions.openSettingsCount).toBe(1);

  services.permissions.statuses.microphone = 'granted';
  app.dispatch(setForeground(true));
  expect(await screen.findByRole('button', {name: 'Start'})).toBeEnabled();
});
