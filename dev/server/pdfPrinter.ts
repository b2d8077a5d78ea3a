import {chromium, type Browser} from '@playwright/test';

import {CHROMIUM_ARGUMENTS, findChromium} from './chromium';

const DOCUMENT_URL = 'http://report.invalid/';
const CONTENT_SECURITY_POLICY = "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";
/** Also stops what a content security policy does not cover, such as preconnect hints. */
const NO_NETWORK_ARGUMENTS = ['--host-resolver-rules=MAP * ~NOTFOUND', '--no-proxy-server'];

export interface PdfPrinter {
  /** The document runs no script and loads nothing but `data:` images and fonts. */
  printPdf(html: string): Promise<Buffer>;
  close(): Promise<void>;
}

/** Chromium starts with the first document and stays open for the next. */
export function createPdfPrinter(): PdfPrinter {
  let browserPromise: Promise<Browser> | undefined;

  const launchBrowser = async () =>
    chromium.launch({
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGUMENTS, ...NO_NETWORK_ARGUMENTS, '--disable-gpu'],
      headless: true,
      handleSIGINT: false,
      handleSIGTERM: false,
    });

  function getBrowser() {
    const reuseBrowser = (browser: Browser) => (browser.isConnected() ? browser : launchBrowser());
    browserPromise = browserPromise?.then(reuseBrowser, launchBrowser) ?? launchBrowser();
    return browserPromise;
  }

  return {
    async printPdf(html) {
      const page = await (await getBrowser()).newPage({javaScriptEnabled: false, colorScheme: 'light'});
      try {
        const headers = {
          'Content-Type': 'text/html; charset=utf-8',
          'Content-Security-Policy': CONTENT_SECURITY_POLICY,
        };
        await page.route('**', route => route.abort());
        await page.route(DOCUMENT_URL, route => route.fulfill({headers, body: html}), {times: 1});
        await page.goto(DOCUMENT_URL);
        return await page.pdf({format: 'A4', printBackground: true, preferCSSPageSize: true});
      } finally {
        await page.close();
      }
    },
    async close() {
      const browser = await browserPromise?.catch(() => undefined);
      await browser?.close();
    },
  };
}
