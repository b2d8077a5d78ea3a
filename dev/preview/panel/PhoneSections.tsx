import {createSampleMessage} from '../../standIns/FakePush';
import {simulation} from '../deviceState';
import {DEFAULT_SIMULATION, PERMISSION_LABELS, useObservableValue, type Simulation} from '../simulation';
import {ChoiceGroup, Section, useCommand, type SectionProps} from './controls';

const POSITIONS: Record<string, Simulation['position']> = {
  Chicago: DEFAULT_SIMULATION.position,
  Seoul: {lat: 37.56965, lon: 126.9779},
  Real: 'browser',
  'No fix': 'timeout',
};
const POSITION_NAMES = Object.keys(POSITIONS);

export function DataSection({getControls}: SectionProps) {
  const {status, isRunning, runCommand} = useCommand();

  async function loadHistory() {
    const {loadSampleHistory, navigation} = getControls();
    const sessions = await loadSampleHistory();
    if (navigation.isReady() && !navigation.canGoBack()) navigation.navigate('Tabs', {screen: 'History'});
    return `Added ${sessions.length} measurements to History.`;
  }

  async function resetApp() {
    if (!window.confirm('Delete every measurement and setting that the app has stored in this browser?')) return '';
    await getControls().eraseAppData();
    window.location.reload();
    return 'Restarting…';
  }

  return (
    <Section title="Data" status={status}>
      <p>The sample is three weeks below a noisy neighbour: nights, recordings and a diary to make a report from.</p>
      <div className="actions">
        <button className="primary" disabled={isRunning} onClick={() => runCommand(loadHistory)}>
          Load sample history
        </button>
        <button disabled={isRunning} onClick={() => runCommand(resetApp)}>
          Reset the app
        </button>
      </div>
    </Section>
  );
}

export function PhoneSection({getControls}: SectionProps) {
  const {position, network, storage, isMicrophoneBusy} = useObservableValue(simulation);
  const {status, runCommand} = useCommand();

  async function simulateCall() {
    getControls().simulateCall();
    return 'The call interrupted the measurement.';
  }

  async function sendPushMessage() {
    const {services, store} = getControls();
    if (!store.getState().settings.areNotificationsEnabled) {
      throw new Error('Turn on notifications in the app’s Settings first.');
    }
    services.push.emitMessage(await createSampleMessage(services.config.apiBaseUrl));
    return 'Push message sent.';
  }

  return (
    <Section title="Phone" status={status}>
      <ChoiceGroup
        label="Network"
        labelsByValue={{wifi: 'Wi-Fi', cellular: 'Mobile', offline: 'Offline'}}
        value={network}
        onChange={value => simulation.applyChanges({network: value})}
      />
      <ChoiceGroup
        label="Storage"
        labelsByValue={{normal: 'Normal', low: 'Low', full: 'Full'}}
        value={storage}
        onChange={value => simulation.applyChanges({storage: value})}
      />
      <ChoiceGroup
        label="Microphone"
        labelsByValue={{free: 'Free', busy: 'Busy'}}
        value={isMicrophoneBusy ? 'busy' : 'free'}
        onChange={value => simulation.applyChanges({isMicrophoneBusy: value === 'busy'})}
      />
      <ChoiceGroup
        label="Position"
        labelsByValue={Object.fromEntries(POSITION_NAMES.map(name => [name, name]))}
        value={POSITION_NAMES.find(name => JSON.stringify(POSITIONS[name]) === JSON.stringify(position)) ?? ''}
        onChange={name => simulation.applyChanges({position: POSITIONS[name]})}
      />
      <div className="actions">
        <button onClick={() => runCommand(simulateCall)}>Incoming call</button>
        <button onClick={() => runCommand(sendPushMessage)}>Push message</button>
      </div>
    </Section>
  );
}

export function PermissionSection() {
  const {refusedPermissions} = useObservableValue(simulation);
  return (
    <Section title="Permissions">
      <p>Your answer when the app asks. A later change acts like the phone’s settings.</p>
      {PERMISSION_LABELS.map(([name, label]) => (
        <ChoiceGroup
          key={name}
          label={label}
          labelsByValue={{allow: 'Allow', refuse: 'Refuse'}}
          value={refusedPermissions.includes(name) ? 'refuse' : 'allow'}
          onChange={answer => simulation.setPermissionAllowed(name, answer === 'allow')}
        />
      ))}
    </Section>
  );
}
