export interface PdfService {
  /** Prints `html` on A4 pages without margins and returns the path of a plaintext temporary file. */
  renderPdf(html: string): Promise<string>;
}
