import {useRef} from 'react';

import {simulation, useSimulatedSoundNotice} from '../deviceState';
import {SOUND_SOURCE_LABELS, useObservableValue} from '../simulation';
import {ChoiceGroup, Section, useCommand, type SectionProps} from './controls';

const FREQUENCY_LABELS: Record<string, string> = {63: '63 Hz', 1000: '1 kHz', 4000: '4 kHz'};
const FAST_FORWARD_MINUTES = 10;

export function SoundSection({getControls}: SectionProps) {
  const {soundSource, levelDb, frequencyHz} = useObservableValue(simulation);
  const notice = useSimulatedSoundNotice();
  const {status, isRunning, runCommand} = useCommand();
  const fileInput = useRef<HTMLInputElement>(null);

  async function loadFile(file: File) {
    await getControls().loadSoundFile(file);
    return `${file.name} plays in a loop when you press Start.`;
  }

  async function fastForward() {
    await getControls().fastForwardSound(FAST_FORWARD_MINUTES * 60);
    return `Added ${FAST_FORWARD_MINUTES} minutes of sound.`;
  }

  return (
    <Section title="Sound" status={status}>
      {soundSource === 'microphone' && notice && <p className="notice">{notice}</p>}
      <ChoiceGroup
        label="Source"
        labelsByValue={SOUND_SOURCE_LABELS}
        value={soundSource}
        onChange={source =>
          source === 'file' ? fileInput.current?.click() : simulation.applyChanges({soundSource: source})
        }
      />
      <input
        ref={fileInput}
        hidden
        type="file"
        accept=".wav,audio/wav"
        onChange={({target}) => {
          const file = target.files?.[0];
          target.value = '';
          if (file) void runCommand(() => loadFile(file));
        }}
      />
      {(soundSource === 'tone' || soundSource === 'pinkNoise') && (
        <label className="field">
          <span>Level {levelDb} dB</span>
          <input
            type="range"
            min={30}
            max={95}
            value={levelDb}
            onChange={({target}) => simulation.applyChanges({levelDb: target.valueAsNumber})}
          />
        </label>
      )}
      {soundSource === 'tone' && (
        <ChoiceGroup
          label="Frequency"
          labelsByValue={FREQUENCY_LABELS}
          value={String(frequencyHz)}
          onChange={value => simulation.applyChanges({frequencyHz: Number(value)})}
        />
      )}
      {notice && (
        <div className="actions">
          {soundSource === 'file' && <button onClick={() => fileInput.current?.click()}>Change file</button>}
          <button disabled={isRunning} onClick={() => runCommand(fastForward)}>
            Fast-forward {FAST_FORWARD_MINUTES} min
          </button>
        </div>
      )}
    </Section>
  );
}
