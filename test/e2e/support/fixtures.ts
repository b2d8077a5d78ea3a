import {join} from 'node:path';

import {test as baseTest, expect, type BrowserContext} from '@playwright/test';

import {createFakeMicrophone, createLaunchOptions} from './browser';
import {collectConsoleErrors} from './consoleErrors';
import {openPreviewApp, storePhoneState, type PhoneState, type PreviewApp} from './PreviewApp';
import {startServers, type ServerOptions} from './servers';

interface TestFixtures extends Required<PhoneState> {
  serverOptions: ServerOptions;
  server: Awaited<ReturnType<typeof startServers>>;
  /** Must be empty when the test ends. A test that provokes an error removes it. */
  consoleErrors: string[];
  app: PreviewApp;
  /** Opens another phone, with storage of its own, on the same server. */
  openPhone(state?: PhoneState): Promise<PreviewApp>;
}

export const test = baseTest.extend<TestFixtures, {microphone: ReturnType<typeof createFakeMicrophone>}>({
  settings: [{}, {option: true}],
  simulation: [{}, {option: true}],
  serverOptions: [{}, {option: true}],

  microphone: [
    ({browserName}, use, {workerIndex}) =>
      use(createFakeMicrophone(join(process.env.PREVIEW_BUILD_DIRECTORY!, `${browserName}-${workerIndex}.wav`))),
    {scope: 'worker'},
  ],
  launchOptions: [({microphone}, use) => use(createLaunchOptions(microphone.chromiumArguments)), {scope: 'worker'}],

  async server({serverOptions}, use) {
    const server = await startServers(process.env.PREVIEW_BUILD_DIRECTORY!, serverOptions);
    await use(server);
    await server.close();
  },

  consoleErrors: [
    async ({context}, use) => {
      const errors: string[] = [];
      collectConsoleErrors(context, errors);
      await use(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],

  async app({page, server, microphone, settings, simulation}, use, testInfo) {
    microphone.setTone();
    await storePhoneState(page.context(), {settings, simulation});
    await use(await openPreviewApp(page, server.previewUrl));
    // Before the server stops, so that no request fails. A failed test keeps its page for the screenshot.
    if (testInfo.status === 'passed') await page.close();
  },

  async openPhone({browser, server, consoleErrors}, use) {
    const contexts: BrowserContext[] = [];
    await use(async state => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      await storePhoneState(context, state);
      return openPreviewApp(await context.newPage(), server.previewUrl);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
