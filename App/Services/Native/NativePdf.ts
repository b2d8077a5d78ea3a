import type {generatePDF} from 'react-native-html-to-pdf';

import type {Services} from '..';
import {createTaskQueue} from '../../Helpers/TaskQueue';
import type {PdfService} from '../PdfService';
import {rejectAfterTimeout} from './NativeLibrary';

const A4_SIZE_POINTS = {width: 595, height: 842};
const FILE_NAME_PREFIX = 'rendered-pdf-';
const RENDER_TIMEOUT_MS = 60_000;

/**
 * The library always writes plaintext into `temporaryDirectory`. Creating the service removes whatever an earlier
 * launch left there.
 */
export function createNativePdf(
  generatePdf: typeof generatePDF,
  {fileSystem, crypto}: Pick<Services, 'fileSystem' | 'crypto'>,
  temporaryDirectory: string,
): PdfService {
  // The library holds the state of one conversion; on iOS a second call would overwrite it.
  const enqueueTask = createTaskQueue();

  /** Matches by prefix because Android appends random digits to the requested name. */
  async function removeTemporaryFiles(fileNamePrefix: string) {
    try {
      for (const fileName of await fileSystem.listDirectory(temporaryDirectory)) {
        if (fileName.startsWith(fileNamePrefix)) await fileSystem.removePath(`${temporaryDirectory}/${fileName}`);
      }
    } catch (error) {
      console.warn(`Cannot remove temporary PDF files from ${temporaryDirectory}`, error);
    }
  }

  async function renderPdf(html: string) {
    const fileName = FILE_NAME_PREFIX + crypto.createUuid();
    const conversion = generatePdf({
      html,
      fileName,
      ...A4_SIZE_POINTS,
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    try {
      return (await rejectAfterTimeout(conversion, RENDER_TIMEOUT_MS, 'generatePDF')).filePath;
    } catch (error) {
      await removeTemporaryFiles(fileName);
      // A conversion that timed out can still write its file.
      conversion.then(
        () => removeTemporaryFiles(fileName),
        () => undefined,
      );
      throw error;
    }
  }

  void enqueueTask(() => removeTemporaryFiles(FILE_NAME_PREFIX));
  return {renderPdf: html => enqueueTask(() => renderPdf(html))};
}
