import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { resolveProjectPath } from '../../server/environment';

export interface Guide {
  folder: 'safety' | 'manuals';
  title: string;
  summary: string;
  steps: [heading: string, text: string][];
  note: string;
  facts: [label: string, value: string][];
}

const STYLE_BY_FOLDER = {
  safety: { label: 'SAFETY INSTRUCTIONS', color: '#b91c1c', wash: '#fef2f2' },
  manuals: { label: 'USER MANUAL', color: '#4f46e5', wash: '#eef0ff' },
};
const MEDIUM_FONT = resolveProjectPath('app/assets/fonts/Inter_500Medium-latin.ttf');
const BOLD_FONT = resolveProjectPath('app/assets/fonts/Inter_800ExtraBold-latin.ttf');
const TEXT_COLOR = '#0f172a';
const SECONDARY_COLOR = '#5b6a80';

// An A4 page, in points.
const PAGE_WIDTH = 595.28;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const STEPS_TOP = 214;
const STEPS_HEIGHT = 410;

function drawHeader(pdf: PDFKit.PDFDocument, { folder, title, summary }: Guide): void {
  const { label, color } = STYLE_BY_FOLDER[folder];
  pdf.rect(0, 0, PAGE_WIDTH, 178).fill(color);
  pdf.fillOpacity(0.1).circle(540, 20, 120).fill('white').circle(540, 20, 70).fill('white');
  pdf.fillOpacity(1).font(BOLD_FONT);
  pdf.fontSize(9).text(`ALDER HOUSE  ·  ${label}`, MARGIN, 48, { characterSpacing: 1.4 });
  pdf.fontSize(34).text(title, MARGIN, 74);
  pdf.font(MEDIUM_FONT).fontSize(13).text(summary, MARGIN, 124);
}

function drawSteps(pdf: PDFKit.PDFDocument, { folder, steps }: Guide): void {
  const { color, wash } = STYLE_BY_FOLDER[folder];
  for (const [index, [heading, text]] of steps.entries()) {
    const top = STEPS_TOP + (index * STEPS_HEIGHT) / steps.length;
    pdf.roundedRect(MARGIN, top, 42, 42, 13).fill(wash);
    pdf.font(BOLD_FONT).fontSize(18).fillColor(color);
    pdf.text(String(index + 1), MARGIN, top + 10, { width: 42, align: 'center' });
    pdf
      .fontSize(15)
      .fillColor(TEXT_COLOR)
      .text(heading, MARGIN + 58, top);
    pdf.font(MEDIUM_FONT).fontSize(12).fillColor(SECONDARY_COLOR);
    pdf.text(text, MARGIN + 58, top + 22, { width: CONTENT_WIDTH - 58, lineGap: 2 });
  }
}

function drawFooter(pdf: PDFKit.PDFDocument, { folder, note, facts }: Guide): void {
  const { color, wash } = STYLE_BY_FOLDER[folder];
  pdf.roundedRect(MARGIN, 640, CONTENT_WIDTH, 50, 14).fill(wash);
  pdf.font(MEDIUM_FONT).fontSize(11).fillColor(color);
  pdf.text(note, MARGIN, 658, { width: CONTENT_WIDTH, align: 'center' });

  const gap = 12;
  const cardWidth = (CONTENT_WIDTH + gap) / facts.length - gap;
  for (const [index, [label, value]] of facts.entries()) {
    const left = MARGIN + index * (cardWidth + gap);
    pdf.roundedRect(left, 706, cardWidth, 72, 14).stroke('#d9dce3');
    pdf
      .font(MEDIUM_FONT)
      .fontSize(10)
      .fillColor(SECONDARY_COLOR)
      .text(label, left + 14, 724);
    pdf
      .font(BOLD_FONT)
      .fontSize(14)
      .fillColor(TEXT_COLOR)
      .text(value, left + 14, 741);
  }
}

/** Returns a one-page PDF. */
export function renderGuide(guide: Guide): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: 'en',
    displayTitle: true,
    info: { Title: guide.title },
  });
  drawHeader(pdf, guide);
  drawSteps(pdf, guide);
  drawFooter(pdf, guide);
  pdf.end();
  return buffer(pdf);
}
