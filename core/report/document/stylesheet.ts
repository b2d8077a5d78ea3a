import type {Markup} from './markup';

// CSS pixels. The page is a millimetre short of A4, so that rounding never adds a blank sheet.
export const CONTENT_WIDTH = 680;
export const CONTENT_HEIGHT = 990;
export const FONT_FAMILY = "Roboto, Helvetica, Arial, 'Liberation Sans', sans-serif";
export const TEXT_METRICS = {fontSize: 12.5, lineHeight: 18, spacing: 8};
export const TABLE_METRICS = {fontSize: 11, lineHeight: 15, paddingX: 4, paddingY: 3};
export const HEADING_HEIGHT = 40;
export const TITLE_HEIGHT = 72;
export const FIGURES_HEIGHT = 84;
export const HOUR_ROW_HEIGHT = 19;

export const STYLESHEET: Markup = {
  source: `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html, body { width: 210mm; background: #fff; color: #101010; -webkit-text-size-adjust: none }
body { font: ${TEXT_METRICS.fontSize}px/${TEXT_METRICS.lineHeight}px ${FONT_FAMILY}; tab-size: 1 }
.page { position: relative; width: 210mm; min-height: 296mm; padding: 13mm 15mm 16mm }
.page + .page { break-before: page; page-break-before: always }
footer { position: absolute; right: 15mm; bottom: 9mm; left: 15mm; display: flex; justify-content: space-between }
footer, .muted { color: #566064 }
footer { font-size: 10px }
header { height: ${TITLE_HEIGHT - 10}px; margin-bottom: 10px; border-bottom: 4px solid #4CC3D9 }
h1 { font-size: 26px; line-height: 34px }
h2 { height: ${HEADING_HEIGHT}px; padding-top: 15px; font-size: 15px; line-height: 20px; color: #0A6B7C }
p { padding-bottom: ${TEXT_METRICS.spacing}px }
p, td, th { white-space: pre-wrap; overflow-wrap: break-word }
table { width: 100%; border-spacing: 0; table-layout: fixed }
table { font-size: ${TABLE_METRICS.fontSize}px; line-height: ${TABLE_METRICS.lineHeight}px }
td, th { padding: ${TABLE_METRICS.paddingY}px ${TABLE_METRICS.paddingX}px; border-top: 1px solid #D3DADC }
td, th { text-align: left; vertical-align: top }
th { background: #EDF9FB; border-color: #4CC3D9 }
.numeric { text-align: right }
.numeric + :not(.numeric) { text-indent: 6px }
.note td { padding-top: 0; border-color: transparent; color: #566064; font-style: italic }
.total td, .group td, .exceeded td:last-child { font-weight: bold }
.total td { border-color: #101010; background: #EDF9FB }
.exceeded td:last-child { color: #B0123C }
.figures { display: flex; height: ${FIGURES_HEIGHT}px; padding: 10px 0 }
.figures div { flex: 1; padding-top: 7px; border: 1px solid #4CC3D9; border-radius: 8px; background: #EDF9FB }
.figures div { text-align: center; font-size: 11px }
.figures div + div { margin-left: 8px }
.figures b { display: block; font-size: 24px; line-height: 30px }
.hours td, .hours th { height: ${HOUR_ROW_HEIGHT}px; padding: 0; border: 1px solid #fff; text-align: center; font-size: 10px }
.hours td:first-child { text-align: left; font-size: 11px }
.hours .unmeasured, .legend .unmeasured { color: #7A8488; background: #fff }
.legend span { margin-right: 6px; padding: 2px 6px; border: 1px solid #D3DADC; font-size: 10px }
.quiet { background: #CDEBD9 }
.moderate { background: #F0C75A }
.loud { background: #B84407; color: #fff }
.very_loud { background: #750B28; color: #fff }
.signature { display: flex; padding-top: 44px; font-size: 11px }
.signature div { flex: 1; margin-right: 24px; border-top: 1px solid #101010 }
`,
};
