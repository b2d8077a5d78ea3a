import type {BrowserContext} from '@playwright/test';

import {API_PATH_PREFIX} from '../../../dev/previewRoutes';

/** Chromium itself logs every refused or dropped API request; only a 500 among them is a fault. */
const isExpectedRequestFailure = (text: string, url: string) =>
  text.startsWith('Failed to load resource') && url.includes(`${API_PATH_PREFIX}/`) && !text.includes('status of 500');

export function collectConsoleErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', event => errors.push(event.error().stack ?? event.error().message));
  context.on('console', message => {
    const [text, {url}] = [message.text(), message.location()];
    if (message.type() === 'error' && !isExpectedRequestFailure(text, url)) errors.push(`${text} (${url})`);
  });
}
