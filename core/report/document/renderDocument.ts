import {DATE_TIME_PATTERN} from '../../datePatterns';
import {addClipTable, addDailyCharts, addDiary, addNightTable, addSessionTable} from './detailSections';
import type {DocumentRequest} from './documentContext';
import {addHourlyChart} from './hourlyChartSection';
import {html} from './markup';
import {addDeclaration, addMethod} from './methodSection';
import {createPageLayout} from './pageLayout';
import {STYLESHEET} from './stylesheet';
import {addSummary} from './summarySections';

/** Returns self-contained HTML with one element per A4 page. It has no script and loads nothing. */
export async function renderDocument(request: DocumentRequest): Promise<string> {
  const {t, formatInstant} = request.text;
  const context = {...request, layout: createPageLayout()};
  const sections = [
    addSummary,
    addHourlyChart,
    addNightTable,
    addDiary,
    addSessionTable,
    addDailyCharts,
    addClipTable,
    addMethod,
    addDeclaration,
  ];
  for (const addSection of sections) {
    await addSection(context);
    await request.onStep();
  }

  const footer = t('report.document.footer', {
    period: request.period,
    createdAt: formatInstant(request.createdAt, DATE_TIME_PATTERN),
  });
  const pages = context.layout.finishPages().map((blocks, index, {length: pageCount}) => {
    const pageLabel = t('report.document.page', {pageNumber: index + 1, pageCount});
    return html`<div class="page">${blocks}<footer><span>${footer}</span><span>${pageLabel}</span></footer></div>`;
  });
  return html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${t('report.document.title')}, ${request.period}</title>
<style>${STYLESHEET}</style>
</head>
<body>${pages}</body>
</html>`.source;
}
