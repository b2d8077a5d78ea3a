import type {Report} from '../../Models/Report';
import {formatFileStem} from '../Archive/FileStem';
import type {ZipWriter} from '../Archive/ZipWriter';
import {listReports, readReportPdf} from '../Storage/ReportRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';

/** Returns the reports whose PDF could not be read. */
export async function addReportEntries(zip: ZipWriter, storage: ScopeStorage): Promise<Report[]> {
  const reports = (await listReports(storage)).reverse();
  const records = reports.map(({accountScope, pdfPath, ...report}) => ({
    ...report,
    createdAt: new Date(report.createdAt),
  }));
  await zip.addEntry('reports.json', JSON.stringify(records, null, 2));

  const unreadableReports = [];
  for (const report of reports) {
    const pdf = await readReportPdf(storage, report.id).catch(() => null);
    if (pdf) await zip.addEntry(`reports/${formatFileStem(report.id, report.createdAt)}.pdf`, pdf);
    else unreadableReports.push(report);
  }
  return unreadableReports;
}
