import {readFileSync} from 'node:fs';

import {type BrowserContext, type Page} from '@playwright/test';

import type {PushMessage} from '../../../App/Services/PushService';
import {requestSignIn} from '../../../App/Stores/Account/Actions';
import type {SettingsState} from '../../../App/Stores/Settings/InitialState';
import {SIMULATION_STORAGE_KEY, type Simulation} from '../../../dev/preview/simulation';
import type {SampleSession} from '../../../dev/seed/sampleSessions';
import {mergePersistedSettings, PERSISTED_SETTINGS_KEY} from '../../support/persistedSettings';
import {expectAccessible} from './accessibility';

export interface PhoneState {
  /** Onboarding is complete, and the microphone allowed, unless this says otherwise. */
  settings?: Partial<SettingsState>;
  simulation?: Partial<Simulation>;
}

/** Applies only to the first launch, so that a reload keeps what the app has stored since. */
export async function storePhoneState(context: BrowserContext, {settings, simulation}: PhoneState = {}) {
  const requestedPermissions = settings?.hasCompletedOnboarding === false ? [] : ['microphone'];
  await context.addInitScript(
    items => {
      if (location.protocol === 'http:' && localStorage.length === 0) Object.assign(localStorage, items);
    },
    {
      [PERSISTED_SETTINGS_KEY]: mergePersistedSettings(settings),
      [SIMULATION_STORAGE_KEY]: JSON.stringify({
        ...simulation,
        requestedPermissions: [...requestedPermissions, ...(simulation?.requestedPermissions ?? [])],
      }),
    },
  );
}

/** Opens the app alone and waits until it has launched. */
export async function openPreviewApp(page: Page, previewUrl: string) {
  const waitForLaunch = () =>
    page.waitForFunction(() => (window.preview?.store.getState().runtime.launchStatus ?? 'loading') !== 'loading');
  const getButton = (name: string | RegExp) => page.getByRole('button', {name, exact: true});
  await page.goto(`${previewUrl}app.html`);
  await waitForLaunch();

  return {
    page,
    toast: page.getByTestId('toast'),
    getButton,
    /** Skips the copies on screens that are mounted but covered. */
    getText: (text: string | RegExp) =>
      page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({visible: true}),
    pressButton: (name: string | RegExp) => getButton(name).click(),
    openTab: (name: string) => page.getByRole('tab', {name, exact: true}).click(),
    expectAccessible: () => expectAccessible(page),

    async openScreen(name: string, parameters?: object) {
      await page.waitForFunction(() => window.preview!.navigation.isReady());
      await page.evaluate(route => window.preview!.navigation.navigate(...(route as never)), [name, parameters]);
    },
    async reloadPage() {
      await page.reload();
      await waitForLaunch();
    },
    /** Skips the picker. If the guest has data, the dialog that offers to move it is then open. */
    async signIn(subject: string) {
      await page.evaluate(name => window.preview!.services.identity.selectSubject(name), subject);
      await page.evaluate(action => void window.preview!.store.dispatch(action), requestSignIn('google'));
      await page.waitForFunction(() => window.preview!.store.getState().runtime.accountScope !== 'guest');
    },
    /** Answers the picker that a sign-in button has opened. */
    async pickTestLogin(subject: string) {
      await page.getByRole('textbox', {name: 'Another name'}).fill(subject);
      await getButton('Continue').click();
    },
    /** Answers an open date picker with `YYYY-MM-DD`, or a time picker with `HH:mm`. */
    async pickDate(value: string) {
      await page.locator('input[type="date"], input[type="time"]').fill(value);
      await getButton('OK').click();
    },
    /** Returns the file that `startSharing` hands to the share sheet. */
    async captureDownload(startSharing: () => Promise<unknown>) {
      const [download] = await Promise.all([page.waitForEvent('download', {timeout: 0}), startSharing()]);
      const path = await download.path();
      return {path, fileName: download.suggestedFilename(), readBytes: () => readFileSync(path)};
    },

    setSimulation: (changes: Partial<Simulation>) =>
      page.evaluate(value => window.preview!.simulation.applyChanges(value), changes),
    async fastForwardSound(durationSec: number) {
      await page.waitForFunction(() => window.preview!.isCapturing());
      await page.evaluate(value => window.preview!.fastForwardSound(value), durationSec);
    },
    simulateCall: () => page.evaluate(() => window.preview!.simulateCall()),
    sendPushMessage: (message: PushMessage) =>
      page.evaluate(value => window.preview!.services.push.emitMessage(value), message),
    seedSessions: (samples: SampleSession[]) => page.evaluate(value => window.preview!.seedSessions(value), samples),
    loadSampleHistory: () => page.evaluate(() => window.preview!.loadSampleHistory()),

    getState: () => page.evaluate(() => window.preview!.store.getState()),
    queryDatabase: (sql: string) =>
      page.evaluate(async value => (await window.preview!.getStorage()).database.query(value), sql),
    /** Every file in the origin private file system, with paths as the app sees them. */
    listFilePaths: () =>
      page.evaluate(async () => {
        const paths: string[] = [];
        const directories = new Map([['', await navigator.storage.getDirectory()]]);
        for (const [directoryPath, directory] of directories) {
          for await (const [name, entry] of directory.entries()) {
            if (entry instanceof FileSystemDirectoryHandle) directories.set(`${directoryPath}/${name}`, entry);
            else paths.push(`${directoryPath}/${name}`);
          }
        }
        return paths;
      }),
  };
}

export type PreviewApp = Awaited<ReturnType<typeof openPreviewApp>>;
