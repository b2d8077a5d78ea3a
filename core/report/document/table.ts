import {collapseWhitespace} from '../../contracts/text';
import {wrapLines} from './lineWrapping';
import {html} from './markup';
import type {Block, PageLayout} from './pageLayout';
import {CONTENT_WIDTH, TABLE_METRICS} from './stylesheet';

/** No character is wider than this, so shorter text needs no wrapping pass. */
const MAX_CHARACTER_WIDTH_EM = 1.4;

export interface Column {
  title?: string;
  /** CSS pixels. One column omits it and takes the remaining width. */
  width?: number;
  isNumeric?: boolean;
}

export interface RowOptions {
  className?: string;
  /** A full-width line above the row. */
  groupTitle?: string;
  /** A full-width line below the row. */
  note?: string;
}

function estimateCellHeight(text: string, width: number): number {
  const widthEm = (width - 2 * TABLE_METRICS.paddingX) / TABLE_METRICS.fontSize;
  const lineCount = text.length * MAX_CHARACTER_WIDTH_EM <= widthEm ? 1 : wrapLines(text, widthEm).length;
  return lineCount * TABLE_METRICS.lineHeight + 2 * TABLE_METRICS.paddingY + 1;
}

/** A row never splits across pages, so line breaks must not make it taller than one. */

/** Returns the function that adds a row. */
export function startTable(layout: PageLayout, columns: readonly Column[]) {
  const flexibleWidth = columns.reduce((width, column) => width - (column.width ?? 0), CONTENT_WIDTH);
  const widths = columns.map(column => column.width ?? flexibleWidth);
  const classNames = columns.map(column => (column.isNumeric ? 'numeric' : ''));
  const estimateRowHeight = (cells: string[]) =>
    Math.max(...cells.map((text, index) => estimateCellHeight(text, widths[index])));

  const titles = columns.map(column => column.title ?? '');
  const hasTitles = titles.some(Boolean);
  const titleRow = html`<tr>${titles.map((title, index) => html`<th class="${classNames[index]}">${title}</th>`)}</tr>`;
  const header: Block = {
    markup: html`<table>${widths.map(width => html`<col style="width:${width}px">`)}${hasTitles ? titleRow : ''}`,
    height: hasTitles ? estimateRowHeight(titles) : 0,
  };

  function createFullWidthRow(className: string, text = ''): Block {
    if (!text) return {markup: html``, height: 0};
    const line = collapseWhitespace(text);
    return {
      markup: html`<tr class="${className}"><td dir="auto" colspan="${columns.length}">${line}</td></tr>`,
      height: estimateCellHeight(line, CONTENT_WIDTH),
    };
  }

  return function addRow(values: readonly (string | number)[], {className = '', groupTitle, note}: RowOptions = {}) {
    const cells = values.map(value => collapseWhitespace(String(value)));
    const cellMarkup = cells.map((text, index) => html`<td dir="auto" class="${classNames[index]}">${text}</td>`);
    const groupRow = createFullWidthRow('group', groupTitle);
    const noteRow = createFullWidthRow('note', note);
    const markup = html`${groupRow.markup}<tr class="${className}">${cellMarkup}</tr>${noteRow.markup}`;
    layout.addBlock({markup, height: groupRow.height + estimateRowHeight(cells) + noteRow.height}, header);
  };
}
