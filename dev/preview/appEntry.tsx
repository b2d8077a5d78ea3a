import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

import {createApp} from '../../App/App';
import {StatusView} from '../../App/Components/StatusView';
import {SimulatedPhone} from './components/SimulatedPhone';
import {createBrowserServices} from './createBrowserServices';
import {simulation, watchMicrophonePresence} from './deviceState';
import {createPreviewControls} from './previewControls';

const TAB_LOCK_NAME = 'preview:tab';
const CLEAR_MEASURES_INTERVAL_MS = 10_000;

const root = createRoot(document.getElementById('root') as HTMLElement);
const renderScreen = (screen: ReactNode) => root.render(<SimulatedPhone>{screen}</SimulatedPhone>);

/** Never resolves, so the tab keeps its lock until it closes. */
async function runApp(): Promise<never> {
  if (simulation.getValue().soundSource === 'file') simulation.applyChanges({soundSource: 'microphone'});
  const services = createBrowserServices();
  await watchMicrophonePresence();
  const App = createApp(services);
  window.preview = createPreviewControls(App, services);
  renderScreen(<App />);
  return new Promise(() => undefined);
}

// React's development build records a measure per render, which would fill the memory during a long measurement.
setInterval(() => performance.clearMeasures(), CLEAR_MEASURES_INTERVAL_MS);

// One tab at a time can open the database files.
void navigator.locks.request(TAB_LOCK_NAME, {ifAvailable: true}, lock => {
  if (lock) return runApp();
  renderScreen(
    <StatusView
      icon="tab"
      title="NoiseDocket is open in another tab"
      message="Close that tab and the app will open here."
    />,
  );
  return navigator.locks.request(TAB_LOCK_NAME, runApp);
});
