import {useSyncExternalStore} from 'react';

import type {PermissionName} from '../../App/Services/PermissionService';
import {createObservableValue, type ObservableValue} from '../standIns/ObservableValue';

export type SimulatedPermission = PermissionName | 'notifications';

export const PERMISSION_LABELS: [SimulatedPermission, string][] = [
  ['microphone', 'Microphone'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
];

export const SOUND_SOURCE_LABELS = {
  microphone: 'Microphone',
  tone: 'Tone',
  pinkNoise: 'Pink noise',
  footsteps: 'Footsteps',
  silence: 'Muted',
  file: 'WAV file',
};

/** The state of the simulated phone. */
export interface Simulation {
  soundSource: keyof typeof SOUND_SOURCE_LABELS;
  levelDb: number;
  frequencyHz: number;
  /** Simulated sound then advances only by fast-forwarding. */
  isSoundPaused: boolean;
  isMicrophoneBusy: boolean;
  /** The user's answer at the system prompt, and afterwards the switch in the system settings. */
  refusedPermissions: SimulatedPermission[];
  requestedPermissions: SimulatedPermission[];
  position: {lat: number; lon: number} | 'browser' | 'timeout';
  storage: 'normal' | 'low' | 'full';
  network: 'wifi' | 'cellular' | 'offline';
}

export const DEFAULT_SIMULATION: Simulation = {
  soundSource: 'microphone',
  levelDb: 60,
  frequencyHz: 1000,
  isSoundPaused: false,
  isMicrophoneBusy: false,
  refusedPermissions: [],
  requestedPermissions: [],
  position: {lat: 41.8893, lon: -87.6312},
  storage: 'normal',
  network: 'wifi',
};

export const SIMULATION_STORAGE_KEY = 'preview:simulation';

export interface SimulationStore extends Omit<ObservableValue<Simulation>, 'setValue'> {
  applyChanges(changes: Partial<Simulation>): void;
  setPermissionAllowed(name: SimulatedPermission, isAllowed: boolean): void;
}

/** Kept in localStorage, so it survives a reload and is common to the control panel and the app. */
export function createSimulationStore(): SimulationStore {
  const readSimulation = (): Simulation => ({
    ...DEFAULT_SIMULATION,
    ...JSON.parse(localStorage.getItem(SIMULATION_STORAGE_KEY) ?? '{}'),
  });
  const {getValue, setValue, subscribe} = createObservableValue(readSimulation());
  window.addEventListener('storage', ({key}) => key === SIMULATION_STORAGE_KEY && setValue(readSimulation()));

  function applyChanges(changes: Partial<Simulation>) {
    const nextSimulation = {...readSimulation(), ...changes};
    localStorage.setItem(SIMULATION_STORAGE_KEY, JSON.stringify(nextSimulation));
    setValue(nextSimulation);
  }

  function setPermissionAllowed(name: SimulatedPermission, isAllowed: boolean) {
    const otherNames = getValue().refusedPermissions.filter(refusedName => refusedName !== name);
    applyChanges({refusedPermissions: isAllowed ? otherNames : [...otherNames, name]});
  }

  return {getValue, subscribe, applyChanges, setPermissionAllowed};
}

export const useObservableValue = <Value>({subscribe, getValue}: Omit<ObservableValue<Value>, 'setValue'>) =>
  useSyncExternalStore(subscribe, getValue);
