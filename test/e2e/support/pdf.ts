import {execFileSync} from 'node:child_process';

/** Uses poppler's pdftotext. A table row is one line, and a form feed ends each page. */
export const readPdfText = (path: string) =>
  execFileSync('pdftotext', ['-layout', path, '-'], {encoding: 'utf8', maxBuffer: Infinity});
