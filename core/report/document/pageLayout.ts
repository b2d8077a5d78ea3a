import {wrapLines} from './lineWrapping';
import {html, type Markup} from './markup';
import {CONTENT_HEIGHT, CONTENT_WIDTH, HEADING_HEIGHT, TEXT_METRICS} from './stylesheet';

const MIN_SPLIT_LINE_COUNT = 4;

export interface Block {
  markup: Markup;
  /** An upper bound, in CSS pixels. */
  height: number;
}

/** Flows blocks onto pages. Neither phone renderer numbers pages, and iOS does not repeat table headers. */
export function createPageLayout() {
  const pages: Markup[][] = [[]];
  let remainingHeight = CONTENT_HEIGHT;
  // Blocks, such as a heading, that must be on the same page as the next one.
  let leadingBlocks: Block[] = [];
  let openTableHeader: Block | null = null;

  const getLeadingHeight = () => leadingBlocks.reduce((sum, block) => sum + block.height, 0);

  function appendBlock({markup, height}: Block) {
    pages[pages.length - 1].push(markup);
    remainingHeight -= height;
  }

  function closeTable() {
    if (openTableHeader) appendBlock({markup: html`</table>`, height: 0});
    openTableHeader = null;
  }

  function startPage() {
    closeTable();
    pages.push([]);
    remainingHeight = CONTENT_HEIGHT;
  }

  /** With `tableHeader`, which opens a table element, `block` is a row and the header repeats on each page. */
  function addBlock(block: Block, tableHeader: Block | null = null) {
    if (tableHeader !== openTableHeader) closeTable();
    const headerHeight = tableHeader && !openTableHeader ? tableHeader.height : 0;
    if (getLeadingHeight() + headerHeight + block.height > remainingHeight) startPage();
    leadingBlocks.forEach(appendBlock);
    leadingBlocks = [];
    if (tableHeader && !openTableHeader) appendBlock(tableHeader);
    openTableHeader = tableHeader;
    appendBlock(block);
  }

  const wrapParagraph = (text: string) => wrapLines(text, CONTENT_WIDTH / TEXT_METRICS.fontSize);

  const createParagraph = (lines: string[], className: string): Block => ({
    markup: html`<p dir="auto" class="${className}">${lines.join('')}</p>`,
    height: lines.length * TEXT_METRICS.lineHeight + TEXT_METRICS.spacing,
  });

  return {
    addBlock,

    addHeading(title: string, introduction?: string) {
      leadingBlocks.push({markup: html`<h2>${title}</h2>`, height: HEADING_HEIGHT});
      if (introduction) leadingBlocks.push(createParagraph(wrapParagraph(introduction), 'muted'));
    },

    /** Continues on further pages if necessary. */
    addParagraph(text: string) {
      for (const lines = wrapParagraph(text); lines.length > 0;) {
        const availableHeight = remainingHeight - getLeadingHeight() - TEXT_METRICS.spacing;
        let lineCount = Math.floor(availableHeight / TEXT_METRICS.lineHeight);
        if (lineCount < lines.length) lineCount = Math.min(lineCount, lines.length - MIN_SPLIT_LINE_COUNT);
        if (lineCount < Math.min(lines.length, MIN_SPLIT_LINE_COUNT)) startPage();
        else addBlock(createParagraph(lines.splice(0, lineCount), ''));
      }
    },

    endFirstPage() {
      if (pages.length === 1) startPage();
    },

    finishPages(): Markup[][] {
      closeTable();
      return pages;
    },
  };
}

export type PageLayout = ReturnType<typeof createPageLayout>;
