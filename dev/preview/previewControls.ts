import type {createApp} from '../../App/App';
import {notifyDataChange} from '../../App/Stores/Runtime/Actions';
import {selectAccountScope} from '../../App/Stores/Runtime/Selectors';
import {createSampleHistory} from '../seed/sampleHistory';
import {hasSampleSessions, insertSampleSessions, type SampleSession} from '../seed/sampleSessions';
import type {createBrowserServices} from './createBrowserServices';
import {simulation} from './deviceState';
import {fastForwardSound, isCapturing, simulateCall} from './services/browserAudioCapture';
import {loadSoundFile} from './services/simulatedCapture';
import {clearKeystore} from './storage/browserKeystore';

/** What the control panel and the end-to-end tests can do to the running app. */
export function createPreviewControls(
  {store, dependencies, rootTask}: ReturnType<typeof createApp>,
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

  /** The caller reloads the page. */
  async function eraseAppData() {
    const {fileSystem, scopeManager, audioCapture} = dependencies;
    (await rootTask).cancel();
    await audioCapture.stop();
    for (const accountScope of await fileSystem.listDirectory(`${fileSystem.documentDirectory}/scopes`)) {
      await scopeManager.wipeScope(accountScope);
    }
    await clearKeystore();
    localStorage.clear();
  }

  return {
    store,
    navigation: dependencies.navigation,
    services,
    simulation,
    getStorage,
    seedSessions,
    loadSampleHistory,
    eraseAppData,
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
