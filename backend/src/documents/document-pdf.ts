import { buffer } from 'node:stream/consumers';
import {
  describeDocument,
  DOCUMENT_STATUS_NAMES,
  type DocumentLocale,
  type ReadableDocument,
  type ReadableRow,
  type ReadableSection,
} from '@stammweg/domain/eldat';
import type { DocumentWithLatestSequence, StoredDocument } from './document-repository';
import { buildReplacementNotice, DOCUMENT_TEXTS } from './document-texts';

type Pdf = PDFKit.PDFDocument;

const REGULAR_FONT = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD_FONT = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const COLORS = {
  text: '#1E293B',
  secondary: '#475569',
  primary: '#0F766E',
  line: '#E2E8F0',
  danger: '#B91C1C',
};

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 22, color: COLORS.text },
  number: { font: BOLD_FONT, size: 14, color: COLORS.primary },
  sectionTitle: { font: BOLD_FONT, size: 9, color: COLORS.primary },
  label: { font: REGULAR_FONT, size: 10, color: COLORS.secondary },
  value: { font: BOLD_FONT, size: 10, color: COLORS.text },
  remark: { font: REGULAR_FONT, size: 10, color: COLORS.text },
  warning: { font: BOLD_FONT, size: 14, color: COLORS.danger },
  detail: { font: REGULAR_FONT, size: 9, color: COLORS.secondary },
  footer: { font: REGULAR_FONT, size: 7.5, color: COLORS.secondary },
};
type TextStyle = keyof typeof TEXT_STYLES;

// In points, on A4.
const MARGIN = 52;
const CONTENT_WIDTH = 595 - 2 * MARGIN;
const LABEL_WIDTH = 124;
const AMOUNT_WIDTH = 112;
const ROW_PADDING = 5;
const SECTION_TITLE_HEIGHT = 34;

interface TextBlock {
  text: string;
  style: TextStyle;
}

/** Blocks that stand below each other. */
interface Column {
  x: number;
  width: number;
  align?: 'right';
  blocks: TextBlock[];
}

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color).lineGap(1.5);
}

/**
 * Tabular figures, where kerning would tuck a decimal point under the digit beside it. Other text gets no
 * features, because pdfkit caches the layout of words only without them.
 */
function selectFontFeatures(text: string): PDFKit.Mixins.OpenTypeFeatures[] | undefined {
  return /\d[.,]/.test(text) ? ['tnum'] : undefined;
}

function measureColumns(pdf: Pdf, columns: Column[]): number {
  const heights = columns.map(({ width, blocks }) =>
    blocks.reduce(
      (sum, { text, style }) =>
        sum + applyStyle(pdf, style).heightOfString(text, { width, features: selectFontFeatures(text) }),
      0,
    ),
  );
  return Math.max(...heights);
}

/** Only the last column may run on to another page. */
function drawColumns(pdf: Pdf, top: number, columns: Column[]): void {
  const firstPage = pdf.page;
  let bottom = top;
  for (const { x, width, align, blocks } of columns) {
    pdf.y = top;
    for (const { text, style } of blocks)
      applyStyle(pdf, style).text(text, x, pdf.y, { width, align, features: selectFontFeatures(text) });
    bottom = Math.max(bottom, pdf.y);
  }
  if (pdf.page === firstPage) pdf.y = bottom;
}

function drawRule(pdf: Pdf, color: string): void {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
    .lineWidth(0.75)
    .stroke(color);
}

function reserveHeight(pdf: Pdf, height: number): void {
  const fitsOnePage = height < pdf.page.maxY() - MARGIN;
  const neededHeight = fitsOnePage ? height : 3 * SECTION_TITLE_HEIGHT;
  if (pdf.y + neededHeight > pdf.page.maxY()) pdf.addPage();
}

function layOutRow({ key, label, value, amount, details }: ReadableRow): Column[] {
  const amountWidth = amount ? AMOUNT_WIDTH : 0;
  const valueBlocks: TextBlock[] = [
    // Inter has no emoji, and would print a box for each.
    {
      text: value.replace(/\p{Emoji_Presentation}|\uFE0F/gu, ''),
      style: key === 'remark' ? 'remark' : 'value',
    },
    ...details.map((text) => ({ text, style: 'detail' as const })),
  ];
  return [
    { x: MARGIN, width: LABEL_WIDTH - 8, blocks: [{ text: label, style: 'label' }] },
    {
      x: MARGIN + CONTENT_WIDTH - AMOUNT_WIDTH,
      width: AMOUNT_WIDTH,
      align: 'right',
      blocks: amount ? [{ text: amount, style: 'value' }] : [],
    },
    {
      x: MARGIN + LABEL_WIDTH,
      width: CONTENT_WIDTH - LABEL_WIDTH - amountWidth,
      align: key === 'total' ? 'right' : undefined,
      blocks: valueBlocks,
    },
  ];
}

function drawSection(pdf: Pdf, { title, rows }: ReadableSection): void {
  rows.map(layOutRow).forEach((columns, index) => {
    const rowHeight = measureColumns(pdf, columns) + 2 * ROW_PADDING;
    reserveHeight(pdf, index === 0 ? rowHeight + SECTION_TITLE_HEIGHT : rowHeight);
    if (index === 0) {
      applyStyle(pdf, 'sectionTitle').text(title.toUpperCase(), MARGIN, pdf.y + 16, {
        characterSpacing: 0.6,
      });
      pdf.y += 3;
    }
    drawRule(pdf, index === 0 ? COLORS.primary : COLORS.line);
    drawColumns(pdf, pdf.y + ROW_PADDING, columns);
    pdf.y += ROW_PADDING;
  });
}

function drawHeading(
  pdf: Pdf,
  readable: ReadableDocument,
  document: StoredDocument,
  locale: DocumentLocale,
): void {
  const { status, sequence, createdAt } = document;
  const isVoid = status === 'cancelled' || status === 'declined';
  const titleWidth = CONTENT_WIDTH - 140;
  const titleBlocks: TextBlock[] = [
    { text: readable.title, style: 'title' },
    { text: readable.number ?? '', style: 'number' },
  ];
  const statusBlocks: TextBlock[] = [
    { text: DOCUMENT_STATUS_NAMES[status][locale.language], style: isVoid ? 'warning' : 'number' },
    { text: `${DOCUMENT_TEXTS[locale.language].revision} ${sequence}`, style: 'detail' },
    { text: `${locale.formatDay(createdAt)}, ${locale.formatTime(createdAt)}`, style: 'detail' },
  ];
  drawColumns(pdf, MARGIN, [
    { x: MARGIN, width: titleWidth, blocks: titleBlocks },
    { x: MARGIN + titleWidth, width: CONTENT_WIDTH - titleWidth, align: 'right', blocks: statusBlocks },
  ]);
}

function drawReplacementNotice(pdf: Pdf, notice: string): void {
  pdf.info.Subject = notice;
  drawColumns(pdf, pdf.y + 2 * ROW_PADDING, [
    { x: MARGIN, width: CONTENT_WIDTH, blocks: [{ text: notice, style: 'warning' }] },
  ]);
}

function drawFooters(pdf: Pdf, documentName: string, { language }: DocumentLocale): void {
  const texts = DOCUMENT_TEXTS[language];
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // Text in the bottom margin would start a new page.
    pdf.page.margins.bottom = 0;
    drawColumns(pdf, pdf.page.height - MARGIN + 14, [
      {
        x: MARGIN,
        width: CONTENT_WIDTH - 70,
        blocks: [{ text: `${documentName} · ${texts.pdfFooter}`, style: 'footer' }],
      },
      {
        x: MARGIN,
        width: CONTENT_WIDTH,
        align: 'right',
        blocks: [{ text: texts.describePage(pageIndex + 1, pageCount), style: 'footer' }],
      },
    ]);
  }
}

export async function renderDocumentPdf(
  document: DocumentWithLatestSequence,
  locale: DocumentLocale,
): Promise<Buffer> {
  // pdfkit is large, and neither the commands nor most hub processes need it.
  const { default: PDFDocument } = await import('pdfkit');
  const readable = describeDocument(document.content, locale);
  const documentName = `${readable.title} ${readable.number}`;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: REGULAR_FONT,
    bufferPages: true,
    lang: locale.language,
    info: { Title: documentName, Author: document.content.client.name, Creator: 'Stammweg' },
  });
  drawHeading(pdf, readable, document, locale);
  const replacementNotice = buildReplacementNotice(document, locale.language);
  if (replacementNotice) drawReplacementNotice(pdf, replacementNotice);
  for (const section of readable.sections) drawSection(pdf, section);
  drawFooters(pdf, documentName, locale);
  pdf.end();
  return buffer(pdf);
}
