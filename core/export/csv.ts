import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses multi-line text, leading spaces and the full-width signs of East Asian input. */
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

export const CSV_LINE_END = '\r\n';

export type CsvValue = string | number | boolean | null;

/** Ends each row with a line break, so results concatenate. Text that a spreadsheet would evaluate gets a leading '. */
export const formatCsvRows = (rows: CsvValue[][]): string =>
  rows.length > 0 ? Papa.unparse(rows, {newline: CSV_LINE_END, escapeFormulae: FORMULA_PATTERN}) + CSV_LINE_END : '';

/** The first line of a file. */
export const formatCsvHeader = (columnNames: string[]): string => BYTE_ORDER_MARK + formatCsvRows([columnNames]);
