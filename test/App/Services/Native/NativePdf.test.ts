import {createNativePdf} from '../../../../App/Services/Native/NativePdf';
import {createTestServices} from '../../../support/createTestServices';
import {waitUntil} from '../../../support/waitUntil';

function createFixture(services = createTestServices()) {
  const {fileSystem} = services;
  // Android appends random digits to the name.
  async function writePdf({fileName}) {
    const filePath = `${fileSystem.cacheDirectory}/${fileName}8841.pdf`;
    await fileSystem.writeBytes(filePath, Uint8Array.of(1));
    return {filePath};
  }
  const generatePdf = jest.fn(writePdf);
  const pdf = createNativePdf(generatePdf, services, fileSystem.cacheDirectory);
  return {services, fileSystem, generatePdf, writePdf, pdf};
}

afterEach(() => jest.useRealTimers());

test('prints white A4 pages without padding into the private temporary directory', async () => {
  const {fileSystem, generatePdf, pdf} = createFixture();
  const path = await pdf.renderPdf('<p>Report</p>');
  expect(fileSystem.listFilePaths()).toEqual([path]);
  expect(generatePdf).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    fileName: expect.any(String),
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('the next launch removes a plaintext file that a crash left, and no other file', async () => {
  const firstLaunch = createFixture();
  const otherPath = `${firstLaunch.fileSystem.cacheDirectory}/other.pdf`;
  await firstLaunch.fileSystem.writeBytes(otherPath, Uint8Array.of(1));
  const pdfPath = await firstLaunch.pdf.renderPdf('<p>Report</p>');

  const {fileSystem} = createFixture(firstLaunch.services.restartProcess());
  await waitUntil(() => !fileSystem.listFilePaths().includes(pdfPath));
  expect(fileSystem.listFilePaths()).toEqual([otherPath]);
});

test('a failed conversion removes its partial file and keeps an earlier result', async () => {
  const {fileSystem, generatePdf, writePdf, pdf} = createFixture();
  const firstPath = await pdf.renderPdf('first');
  generatePdf.mockImplementationOnce(options => writePdf(options).then(() => Promise.reject(new Error('disk full'))));
  await expect(pdf.renderPdf('second')).rejects.toThrow('disk full');
  expect(fileSystem.listFilePaths()).toEqual([firstPath]);
});

test('runs one conversion at a time, times out a stalled one and removes its late file', async () => {
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  const {fileSystem, generatePdf, writePdf, pdf} = createFixture();
  let finishConversion;
  generatePdf.mockImplementationOnce(options =>
    new Promise(resolve => (finishConversion = resolve)).then(() => writePdf(options)),
  );
  const firstResult = pdf.renderPdf('first').catch(error => error);
  const secondResult = pdf.renderPdf('second');
  await waitUntil(() => finishConversion);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(generatePdf).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect((await firstResult).message).toBe('generatePDF timed out after 60000 ms');

  const secondPath = await secondResult;
  finishConversion();
  const {filePath: latePath} = await generatePdf.mock.results[0].value;
  await waitUntil(() => !fileSystem.listFilePaths().includes(latePath));
  expect(fileSystem.listFilePaths()).toEqual([secondPath]);
});
