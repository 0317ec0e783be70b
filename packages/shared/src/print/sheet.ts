/** The parts of a printed sheet. Mail clients drop style sheets and flexbox, so it is tables with inline styles. */
import { t } from '../i18n';
import { PALETTES } from '../palette';
import { markup, type Markup } from './html';

export const PAPER = PALETTES.light;

export const CELL = `padding:6px 12px 6px 0;border-bottom:1px solid ${PAPER.line};text-align:left;vertical-align:top`;

export const quiet = (text: string): Markup =>
  markup`<div style="color:${PAPER.quietWords};font-size:12px;font-weight:400">${text}</div>`;

export const heading = (text: string): Markup =>
  markup`<h2 style="margin:22px 0 6px;font-size:16px;break-after:avoid">${text}</h2>\n`;

export const table = (rows: Markup | Markup[]): Markup =>
  markup`<table width="100%" style="border-collapse:collapse;font-size:14px">${rows}</table>\n`;

export const columnHead = (text: string, style = ''): Markup =>
  markup`<th scope="col" style="${CELL};color:${PAPER.quietWords};font-size:12px;${style}">${text}</th>`;

export function sheet(title: string, byline: string, body: Markup): string {
  return markup`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<title>${title}</title>
<style>
@page { size: A4; margin: 14mm }
* { -webkit-print-color-adjust: exact; print-color-adjust: exact }
</style>
</head>
<body style="margin:0;background:${PAPER.card}">
<div style="max-width:720px;margin:0 auto;padding:12px;color:${PAPER.words};overflow-wrap:anywhere;
font:14px/1.4 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<div style="padding-bottom:10px;margin-bottom:14px;border-bottom:3px solid ${PAPER.brand.shape}">
<div style="color:${PAPER.brand.ink};font-weight:700">${t('product')}</div>
<h1 style="margin:2px 0;font-size:24px">${title}</h1>
<div style="color:${PAPER.quietWords}">${byline}</div>
</div>
${body}
</div>
</body>
</html>
`.source;
}
