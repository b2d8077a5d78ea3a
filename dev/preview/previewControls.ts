import type {createApp} from '../../App/App';
import {notifyDataChange} from '../../App/Stores/Runtime/Actions';
import {selectAccountScope} from '../../App/Stores/Runtime/Selectors';
import {createSampleHistory} from '../seed/sampleHistory';
import {hasSampleSessions, insertSampleSessions, type SampleSession} from '../seed/sampleSessions';
import type {createBrowserServices} from './createBrowserServices';
import {simulation} from './deviceState';
import {fastForwardSound, isCapturing, simulateCall} from './services/browserAudioCapture';
import {loadSoundFile} from './services/simulatedCapture';

/** What the control panel and the end-to-end tests can do to the running app. */
export function createPreviewControls(
  {store, dependencies}: ReturnType<typeof createApp>,
  services: ReturnType<typeof createBrowserServices>,
) {
  const getStorage = () => dependencies.scopeManager.openScope(selectAccountScope(store.getState()));

  async function seedSessions(samples: SampleSession[]) {
    try {
      return await insertSampleSessions(await getStorage(), samples);
    } finally {
      store.dispatch(notifyDataChange({origin: 'local'}));
    }
  }

  async function loadSampleHistory() {
    if (await hasSampleSessions(await getStorage())) throw new Error('The sample history is already loaded.');
    return seedSessions(createSampleHistory(Date.now()));
  }

  return {
    store,
    navigation: dependencies.navigation,
    services,
    simulation,
    getStorage,
    seedSessions,
    loadSampleHistory,
    loadSoundFile,
    isCapturing,
    fastForwardSound,
    simulateCall,
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** Undefined until the app has started in this tab. */
    preview?: PreviewControls;
  }
}
