import {createObservableValue} from '../standIns/ObservableValue';
import {createSimulationStore, SOUND_SOURCE_LABELS, useObservableValue} from './simulation';

export const simulation = createSimulationStore();

const hasMicrophone = createObservableValue(true);

/** Resolves once it is known whether the browser has an input device. */
export async function watchMicrophonePresence(): Promise<void> {
  async function updatePresence() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    hasMicrophone.setValue(devices.some(({kind}) => kind === 'audioinput'));
  }
  navigator.mediaDevices.addEventListener('devicechange', updatePresence);
  await updatePresence();
}

/** Footsteps replace an absent microphone. */
export function getEffectiveSoundSource() {
  const {soundSource} = simulation.getValue();
  return soundSource === 'microphone' && !hasMicrophone.getValue() ? 'footsteps' : soundSource;
}

export const isSoundSimulated = () => getEffectiveSoundSource() !== 'microphone';

/** Null while the real microphone is the source. */
export function useSimulatedSoundNotice(): string | null {
  const {soundSource} = useObservableValue(simulation);
  const isMicrophonePresent = useObservableValue(hasMicrophone);
  if (soundSource !== 'microphone') return `Simulated sound: ${SOUND_SOURCE_LABELS[soundSource]}`;
  return isMicrophonePresent ? null : 'Simulated sound: no microphone found';
}
