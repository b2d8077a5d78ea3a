import type {IncomingMessage, ServerResponse} from 'node:http';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';

import type {Connect, InlineConfig} from 'vite';

import {STATUS_BY_ERROR_CODE, type ErrorCode} from '../../core/contracts/errors';
import {PROJECT_DIRECTORY} from '../environment';
import {API_PATH_PREFIX, OFFLINE_COOKIE_NAME, PDF_PATH} from '../previewRoutes';
import type {PdfPrinter} from './pdfPrinter';

export const VITE_CONFIG_PATH = join(PROJECT_DIRECTORY, 'dev/vite.config.mts');

const MAX_HTML_BYTES = 50 * 1024 * 1024;

function sendError(response: ServerResponse, code: ErrorCode, message: string) {
  response.writeHead(STATUS_BY_ERROR_CODE[code], {'Content-Type': 'application/json'});
  response.end(JSON.stringify({code, message}));
}

async function handlePdfRequest(printer: PdfPrinter, request: IncomingMessage, response: ServerResponse) {
  // Another site cannot send this content type without a CORS preflight, which fails.
  if (request.method !== 'POST' || request.headers['content-type']?.split(';')[0] !== 'text/html') {
    return sendError(response, 'unsupported_media_type', 'The request must be a POST with Content-Type text/html');
  }
  if (!(Number(request.headers['content-length']) <= MAX_HTML_BYTES)) {
    return sendError(response, 'payload_too_large', `Content-Length must be at most ${MAX_HTML_BYTES}`);
  }
  try {
    const pdf = await printer.printPdf(await text(request));
    response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
  } catch (error) {
    console.error(`Cannot print the PDF. ${String(error)}`);
    sendError(response, 'unavailable', String(error));
  }
}

/** Adds PDF printing and the API proxy to Vite's development server and to its server for a build. */
export function createPreviewServerConfig(port: number, apiUrl: string | null, printer: PdfPrinter): InlineConfig {
  function registerMiddlewares({middlewares}: {middlewares: Connect.Server}) {
    middlewares.use(PDF_PATH, (request, response) => void handlePdfRequest(printer, request, response));
    middlewares.use(API_PATH_PREFIX, (request, response, next) => {
      if (request.headers.cookie?.includes(`${OFFLINE_COOKIE_NAME}=true`)) request.socket.destroy();
      else if (apiUrl) next();
      else sendError(response, 'unavailable', 'The server did not start because the database is unavailable');
    });
  }

  const rewrite = (path: string) => path.slice(API_PATH_PREFIX.length);
  return {
    configFile: VITE_CONFIG_PATH,
    plugins: [
      {name: 'preview-routes', configureServer: registerMiddlewares, configurePreviewServer: registerMiddlewares},
    ],
    server: {port, proxy: apiUrl ? {[`${API_PATH_PREFIX}/`]: {target: apiUrl, rewrite}} : undefined},
    preview: {port},
  };
}
