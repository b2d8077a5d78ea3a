import type {FileSystemService} from '../../../App/Services/FileSystemService';
import type {PdfService} from '../../../App/Services/PdfService';
import type {ShareService} from '../../../App/Services/ShareService';
import {PDF_PATH} from '../../previewRoutes';
import {getFile} from '../storage/opfsFiles';

export const createBrowserPdf = (fileSystem: FileSystemService): PdfService => ({
  async renderPdf(html) {
    const response = await fetch(PDF_PATH, {method: 'POST', headers: {'Content-Type': 'text/html'}, body: html});
    if (!response.ok) throw new Error(`${PDF_PATH} answered ${response.status}: ${await response.text()}`);
    const path = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}.pdf`;
    await fileSystem.createDirectory(fileSystem.cacheDirectory);
    await fileSystem.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    return path;
  },
});

/** Sharing is a download, which the browser streams from storage. */
export const browserShare: ShareService = {
  async shareFile({path}) {
    const file = await getFile(path);
    const link = Object.assign(document.createElement('a'), {href: URL.createObjectURL(file), download: file.name});
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
