import {strToU8} from 'fflate';

import {KEY_BYTE_LENGTH, NONCE_BYTE_LENGTH} from '../../../core/cryptography';
import type {Report} from '../../Models/Report';
import type {FileSystemService} from '../FileSystemService';
import type {ScopeStorage} from './ScopeStorage';

const REPORT_DIRECTORY_NAME = 'reports';

export type NewReport = Omit<Report, 'accountScope' | 'pdfPath'>;

const getPdfPath = (reportId: string) => `${REPORT_DIRECTORY_NAME}/${reportId}`;

export async function readWholeFile(fileSystem: FileSystemService, path: string): Promise<Uint8Array> {
  return fileSystem.readBytes(path, 0, (await fileSystem.getFileSize(path)) ?? 0);
}

/** Newest first. */
export async function listReports({database}: ScopeStorage, limit = -1): Promise<Report[]> {
  const rows = await database.query<{report_json: string}>(
    'SELECT report_json FROM reports ORDER BY created_at DESC LIMIT ?',
    [limit],
  );
  return rows.map(row => JSON.parse(row.report_json) as Report);
}

/** Stores the record and its PDF, encrypted under a key of its own. Does nothing if the ID is already stored. */
export async function insertReport(storage: ScopeStorage, newReport: NewReport, pdf: Uint8Array): Promise<void> {
  const {accountScope, crypto, database, directory, fileSystem} = storage;
  const report: Report = {...newReport, accountScope, pdfPath: getPdfPath(newReport.id)};
  const key = crypto.getRandomBytes(KEY_BYTE_LENGTH);
  const nonce = crypto.getRandomBytes(NONCE_BYTE_LENGTH);
  const ciphertext = await crypto.encrypt(pdf, {key, nonce, associatedData: strToU8(report.id)});
  await database.runTransaction(async transaction => {
    const values = [report.id, report.createdAt, JSON.stringify(report), key, nonce];
    const insertedRows = await transaction.query(
      'INSERT OR IGNORE INTO reports VALUES (?, ?, ?, ?, ?) RETURNING id',
      values,
    );
    if (insertedRows.length === 0) return;
    await fileSystem.createDirectory(`${directory}/${REPORT_DIRECTORY_NAME}`);
    await fileSystem.writeBytes(`${directory}/${report.pdfPath}`, ciphertext);
  });
}

/** Rejects when the report is absent or its file fails authentication. */
export async function readReportPdf({crypto, database, directory, fileSystem}: ScopeStorage, id: string) {
  const [row] = await database.query<{key: Uint8Array; nonce: Uint8Array}>(
    'SELECT pdf_key AS key, pdf_nonce AS nonce FROM reports WHERE id = ?',
    [id],
  );
  if (!row) throw new Error(`Report ${id} does not exist`);
  const ciphertext = await readWholeFile(fileSystem, `${directory}/${getPdfPath(id)}`);
  return crypto.decrypt(ciphertext, {...row, associatedData: strToU8(id)});
}

/** Idempotent. */
export async function deleteReport({database, directory, fileSystem}: ScopeStorage, id: string): Promise<void> {
  await database.query('DELETE FROM reports WHERE id = ?', [id]);
  await fileSystem.removePath(`${directory}/${getPdfPath(id)}`);
}

/** Copies, verifies and deletes. Safe to repeat after a crash. */
export async function moveReport(source: ScopeStorage, destination: ScopeStorage, report: Report): Promise<void> {
  await insertReport(destination, report, await readReportPdf(source, report.id));
  await readReportPdf(destination, report.id);
  await deleteReport(source, report.id);
}

/** Runs in a transaction, so that it cannot see the file of an unfinished insertReport. */
export const removeOrphanReports = ({database, directory, fileSystem}: ScopeStorage): Promise<void> =>
  database.runTransaction(async transaction => {
    const fileNames = await fileSystem.listDirectory(`${directory}/${REPORT_DIRECTORY_NAME}`);
    const orphans = await transaction.query<{id: string}>(
      'SELECT value AS id FROM json_each(?) EXCEPT SELECT id FROM reports',
      [JSON.stringify(fileNames)],
    );
    for (const {id} of orphans) await fileSystem.removePath(`${directory}/${getPdfPath(id)}`);
  });
