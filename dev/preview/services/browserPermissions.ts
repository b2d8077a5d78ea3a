import {MicrophoneBusyError} from '../../../App/Services/AudioCaptureService';
import type {PermissionStatus} from '../../../App/Services/PermissionService';
import {createObservableValue} from '../../standIns/ObservableValue';
import {isSoundSimulated, simulation} from '../deviceState';
import type {SimulatedPermission} from '../simulation';
import {closeMicrophoneStream, openMicrophoneStream} from './microphoneCapture';

export const areSystemSettingsOpen = createObservableValue(false);

/** react-native-web reports this event as a return to the foreground, when the app checks its permissions again. */
const notifyReturnToApp = () => document.dispatchEvent(new Event('visibilitychange'));

const browserMicrophonePermission = navigator.permissions.query({name: 'microphone'});
void browserMicrophonePermission.then(permission => permission.addEventListener('change', notifyReturnToApp));

const getPermissionInputs = () => [isSoundSimulated(), ...simulation.getValue().refusedPermissions].join();
let previousPermissionInputs = getPermissionInputs();
simulation.subscribe(() => {
  if (getPermissionInputs() === previousPermissionInputs) return;
  previousPermissionInputs = getPermissionInputs();
  notifyReturnToApp();
});

async function checkPermission(name: SimulatedPermission): Promise<PermissionStatus> {
  const {refusedPermissions, requestedPermissions} = simulation.getValue();
  const wasRequested = requestedPermissions.includes(name);
  if (refusedPermissions.includes(name)) return wasRequested ? 'blocked' : 'denied';
  if (name === 'microphone') {
    const state = isSoundSimulated() ? 'granted' : (await browserMicrophonePermission).state;
    if (state !== 'prompt') return state === 'granted' ? 'granted' : 'blocked';
  }
  return wasRequested ? 'granted' : 'denied';
}

async function promptForMicrophone(): Promise<boolean> {
  try {
    closeMicrophoneStream(await openMicrophoneStream());
    return true;
  } catch (error) {
    return error instanceof MicrophoneBusyError;
  }
}

async function requestPermission(name: SimulatedPermission): Promise<PermissionStatus> {
  const {refusedPermissions, requestedPermissions} = simulation.getValue();
  const needsBrowserPrompt = name === 'microphone' && !isSoundSimulated() && !refusedPermissions.includes(name);
  if (needsBrowserPrompt && !(await promptForMicrophone())) return 'blocked';
  simulation.applyChanges({requestedPermissions: [...new Set([...requestedPermissions, name])]});
  return checkPermission(name);
}

/** The real microphone also needs the browser's own permission. */
export const browserPermissions = {
  checkPermission,
  requestPermission,
  openSettings: async () => areSystemSettingsOpen.setValue(true),
};
