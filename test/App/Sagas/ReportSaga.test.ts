import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';

import {insertDiaryEntry} from '../../../App/Services/Storage/DiaryRepository';
import {listReports, readReportPdf} from '../../../App/Services/Storage/ReportRepository';
import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {startNight} from '../../../App/Stores/Measurement/Actions';
import {
  cancelExport,
  deleteSavedReport,
  exportReport,
  openPreview,
  openReportBuilder,
  setReportRange,
  setSelectedIds,
  updateReportDetails,
} from '../../../App/Stores/Reports/Actions';
import {
  selectActiveExport,
  selectBuilderViolation,
  selectCandidates,
  selectDeletedCount,
  selectPreview,
  selectReportDetails,
  selectReportRange,
  selectReportSessionIds,
  selectSavedReports,
} from '../../../App/Stores/Reports/Selectors';
import {insertSampleSessions} from '../../../dev/seed/sampleSessions';
import {beginMeasurement, endMeasurement} from '../../support/measurement';
import {startTestApp} from '../../support/startTestApp';
import {crashAtEveryWrite} from '../../support/storage';

const DAILY_SAMPLES = [3, 4, 5].map(day => ({startedAt: Date.UTC(2027, 0, day, 16), utcOffsetMinutes: 540}));

async function openBuilder(samples = DAILY_SAMPLES, services?) {
  const app = await startTestApp({services});
  const storage = await app.getStorage();
  const sessions = await insertSampleSessions(storage, samples);
  app.dispatch(openReportBuilder(sessions.map(session => session.id)));
  await app.waitForState(state => Array.isArray(selectCandidates(state)));
  return {...app, storage, sessions};
}

function previewReport(app) {
  app.dispatch(openPreview());
  return app.waitForState(state => selectPreview(state).analysis);
}

async function runExport(app, format) {
  app.dispatch(exportReport(format));
  await app.waitForState(state => app.services.faults.isKilled || selectActiveExport(state) === null);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it('proposes the local dates of the selection and validates the form', async () => {
  const app = await openBuilder();
  expect(selectReportRange(app.getState())).toEqual({fromDate: '2027-01-04', toDate: '2027-01-06'});

  app.dispatch(setReportRange({fromDate: '2027-01-07', toDate: '2027-01-06'}));
  expect(selectBuilderViolation(app.getState())).toBe('reversedRange');
  app.dispatch(setReportRange({fromDate: '2027-01-05', toDate: '2027-01-06'}));
  await app.waitForState(state => selectReportSessionIds(state).length === 2);
  expect(selectBuilderViolation(app.getState())).toBeNull();
  app.dispatch(updateReportDetails({description: 'x'.repeat(2001)}));
  expect(selectBuilderViolation(app.getState())).toBe('textTooLong');
  app.dispatch(setSelectedIds([]));
  expect(selectBuilderViolation(app.getState())).toBe('noSessions');
});

it('shows new figures instead of exporting a session that was deleted after the preview', async () => {
  const app = await openBuilder();
  await previewReport(app);
  await deleteSession(app.storage, app.sessions[0].id);
  await runExport(app, 'pdf');
  await app.waitForState(state => selectPreview(state).analysis?.totals.sessionCount === 2);
  expect(selectDeletedCount(app.getState())).toBe(1);
  expect(app.services.share.sharedFiles).toEqual([]);
});

it.each(['pdf', 'zip'])('shows new figures when a session is deleted during a %s export', async format => {
  const app = await openBuilder();
  await previewReport(app);
  const {pdf} = app.services;
  const {renderPdf} = pdf;
  pdf.renderPdf = html => deleteSession(app.storage, app.sessions[0].id).then(() => renderPdf.call(pdf, html));
  await runExport(app, format);
  expect([...app.toastMessages, ...app.services.share.sharedFiles]).toEqual([]);
  await app.waitForState(state => selectPreview(state).analysis?.totals.sessionCount === 2);
});

it('keeps the PDF encrypted, removes its plaintext at the next launch, and deletes it on request', async () => {
  const app = await openBuilder();
  app.dispatch(updateReportDetails({complainantName: ' A Tenant ', description: 'First complaint'}));
  await previewReport(app);
  await runExport(app, 'pdf');
  const pdf = Buffer.from(app.services.share.sharedFiles[0].bytes);

  const nextApp = await openBuilder([{}], app.services.restartProcess());
  const {fileSystem} = nextApp.services;
  const [report] = await listReports(nextApp.storage);
  expect(report).toMatchObject({fromDate: '2027-01-04', sessionIds: app.sessions.map(session => session.id)});
  expect(Buffer.from(await readReportPdf(nextApp.storage, report.id))).toEqual(pdf);
  expect(fileSystem.listFilePaths()).toEqual([`${nextApp.storage.directory}/${report.pdfPath}`]);
  expect(Buffer.from(fileSystem.getFileBytes(fileSystem.listFilePaths()[0])).includes(pdf.subarray(0, 8))).toBe(false);
  expect(selectReportDetails(nextApp.getState())).toMatchObject({complainantName: 'A Tenant', description: ''});

  nextApp.dispatch(deleteSavedReport(report.id));
  await nextApp.waitForState(state => selectSavedReports(state).length === 0);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

it('leaves no report or file after a failed or cancelled export', async () => {
  const app = await openBuilder();
  await previewReport(app);
  app.services.faults.failAtWrite(4);
  await runExport(app, 'zip');
  expect(app.toastMessages).toEqual([expect.stringContaining('could not be exported')]);
  app.dispatch(exportReport('zip'));
  app.dispatch(cancelExport());

  await app.waitForState(
    state => selectActiveExport(state) === null && app.services.fileSystem.listFilePaths().length === 0,
  );
  expect(await listReports(app.storage)).toEqual([]);
  expect(app.services.share.sharedFiles).toEqual([]);
});

it('has a readable PDF for every report, and no other file, after a crash at any write', async () => {
  const crashCount = await crashAtEveryWrite({
    async prepare(services) {
      const app = await openBuilder([{}], services);
      await previewReport(app);
      return app;
    },
    run: app => runExport(app, 'pdf'),
    async verify(services) {
      const app = await startTestApp({services});
      const reports = await listReports(await app.getStorage());
      for (const {id} of reports) expect((await readReportPdf(await app.getStorage(), id)).length).toBeGreaterThan(0);
      await app.waitForState(
        () => services.fileSystem.listFilePaths().filter(path => path.includes('/reports/')).length === reports.length,
      );
    },
  });
  expect(crashCount).toBeGreaterThan(4);
});

it('includes unmeasured entries of the range, keeps formulas as text and omits damaged clips', async () => {
  const app = await openBuilder([{...DAILY_SAMPLES[0], durationSec: 20, recordedSound: 'footsteps'}]);
  for (const [day, note] of [
    [3, '=1+1'],
    [4, 'Outside the range'],
  ]) {
    const startedAt = Date.UTC(2027, 0, day, 20);
    await insertDiaryEntry(app.storage, {
      kind: 'unmeasured',
      sessionId: null,
      startedAt,
      endedAt: startedAt + 60_000,
      utcOffsetMinutes: 540,
      noiseType: 'dog',
      room: null,
      effect: null,
      isExcluded: false,
      note,
    });
  }
  app.services.fileSystem.getFileBytes(`${app.storage.directory}/${app.sessions[0].audioLocalPath}`).fill(7, 100);
  expect((await previewReport(app)).clipCandidates).toHaveLength(2);
  await runExport(app, 'zip');

  const files = unzipSync(app.services.share.sharedFiles[0].bytes);
  expect(Papa.parse(strFromU8(files['diary.csv']).trim(), {header: true}).data).toMatchObject([
    {start: '2027-01-04T05:00:00+09:00', lafmax_db: '', type: 'dog', note: "'=1+1"},
  ]);
  expect(Object.keys(files).filter(name => name.startsWith('clips/'))).toEqual([]);
  expect(app.toastMessages).toEqual([expect.stringContaining('2 clips were left out')]);
  expect(String(app.services.pdf.renderedHtml)).toMatch(/Not measured; written .*=1\+1/);
});

it('states steady daytime noise, excluded time and partial calibration on the first page', async () => {
  const event = {startSec: 30, durationSec: 3, levelDb: 42};
  const samples = [
    {durationSec: 1800, levelDb: 63, calibrationMethod: 'manual'},
    {levelDb: 28, events: [event]},
    {levelDb: 28, events: [{...event, diaryEntry: {isExcluded: true}}]},
  ];
  const app = await openBuilder(
    samples.map((sample, index) => ({...sample, startedAt: Date.UTC(2027, 0, 5, 14 + index), utcOffsetMinutes: 0})),
  );
  async function exportHtml(sessions) {
    app.dispatch(setSelectedIds(sessions.map(session => session.id)));
    await previewReport(app);
    await runExport(app, 'pdf');
    return String(app.services.pdf.renderedHtml);
  }

  const html = await exportHtml(app.sessions);
  expect(html).toContain('without calibration in 2 of the 3 measurements. The resident marked 3 s as their own noise');
  expect(html).toMatch(/detected 1 noise event\. .* averaged 63\.0 dB\(A\) for 30 min from 5 Jan 2027, 14:00/);
  expect(html).not.toContain('Nights disturbed');
  expect(await exportHtml(app.sessions.slice(2))).toContain('Apart from the resident’s own noise, no sound rose');
});

it('finds the event of a chained session whose predecessor is not selected', async () => {
  const startedAt = Date.UTC(2027, 0, 4);
  const app = await openBuilder([
    {startedAt, nightId: 'night', durationSec: 60, levelDb: 28, events: [{startSec: 50, durationSec: 10, levelDb: 55}]},
    {startedAt: startedAt + 60_000, nightId: 'night', durationSec: 60, levelDb: 55},
  ]);
  app.dispatch(setSelectedIds([app.sessions[1].id]));
  expect((await previewReport(app)).events).toMatchObject([{sessionId: app.sessions[1].id, startSec: 0, endSec: 60}]);
});

it('encloses the recorded start of a noise whose peak an events-only recording lacks', async () => {
  const app = await openBuilder([]);
  await beginMeasurement(app, startNight({endsAt: Date.now() + 3_600_000, audioMode: 'events'}));
  for (const tone of [
    {levelDb: 55, durationSec: 40},
    {levelDb: 58, durationSec: 2},
    {levelDb: 30, durationSec: 8},
  ]) {
    await app.services.audioCapture.emitTone({...tone, chunkDurationSec: 1});
  }
  app.dispatch(openReportBuilder([(await endMeasurement(app))[0].id]));
  await app.waitForState(state => selectReportSessionIds(state).length === 1);
  await previewReport(app);
  await runExport(app, 'zip');
  expect(Object.keys(unzipSync(app.services.share.sharedFiles[0].bytes))).toContain('clips/clip-01.wav');
  expect(String(app.services.pdf.renderedHtml)).toMatch(/clip-01\.wav.*>35 s<.*?>55\.0</);
});
