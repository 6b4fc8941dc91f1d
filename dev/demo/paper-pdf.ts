import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { demoFacility, demoPeople, demoUnits, type PersonKey } from './people.ts';

/** A paragraph, or a table of three columns whose first row is its head. */
type Section = [heading: string, body: string | string[][]];

export interface Paper {
  title: string;
  subtitle: string;
  number: string;
  from: PersonKey;
  to: PersonKey[];
  /** The first is signed; the others are annexes. */
  pages: Section[][];
}

type Pdf = PDFKit.PDFDocument;

const fonts = join(import.meta.dirname, '../../app/assets/fonts');
const [regular, bold] = [join(fonts, 'NotoSans-Regular.ttf'), join(fonts, 'NotoSans-Bold.ttf')];
const inks = { ink: '#111111', soft: '#5c5c5c', rule: '#d0d0d0', house: '#14507a' };
const [left, width] = [56, 483];

function rule(pdf: Pdf, x: number, y: number, length: number, color: string): void {
  pdf.moveTo(x, y).lineTo(x + length, y);
  pdf.lineWidth(1).stroke(color);
}

function letterhead(pdf: Pdf, { number }: Paper): void {
  pdf.roundedRect(left, 50, 32, 32, 8).fill(inks.house);
  pdf.rect(left + 13, 57, 6, 18).rect(left + 7, 63, 18, 6);
  pdf.fill('white').font(bold).fontSize(13).fillColor(inks.house);
  pdf.text(demoFacility.name.toUpperCase(), left + 44, 57, { characterSpacing: 1 });
  pdf.font(regular).fillColor(inks.soft).text(number, left, 57, { width, align: 'right' });
  rule(pdf, left, 98, width, inks.house);
  pdf.y = 118;
}

function table(pdf: Pdf, [head = [], ...rows]: string[][]): void {
  pdf.fontSize(16).table({
    columnStyles: ['*', 110, { width: 110, align: { x: 'right' } }],
    defaultStyle: { border: [0, 0, 1, 0], borderColor: inks.rule, padding: [5, 0] },
    data: [head.map((text) => ({ text, textColor: inks.soft })), ...rows],
  });
}

function signatureLines(pdf: Pdf, { to }: Paper): void {
  const step = (width + 24) / Math.max(2, to.length);
  for (const [index, key] of to.entries()) {
    const { fullName, unit } = demoPeople[key];
    const x = left + index * step;
    rule(pdf, x, 734, step - 24, inks.ink);
    pdf.font(bold).fontSize(15).fillColor(inks.ink).text(fullName, x, 740);
    pdf.font(regular).fontSize(14).fillColor(inks.soft).text(demoUnits[unit].name);
  }
}

export function pdfOf(paper: Paper): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', margin: left, font: regular, autoFirstPage: false });
  for (const [index, sections] of paper.pages.entries()) {
    letterhead(pdf.addPage(), paper);
    if (index === 0) {
      pdf.font(bold).fontSize(30).fillColor(inks.ink).text(paper.title);
      pdf.font(regular).fontSize(18).fillColor(inks.soft).text(paper.subtitle).moveDown();
    }
    for (const [heading, body] of sections) {
      pdf.font(bold).fontSize(19).fillColor(inks.ink).text(heading, left).moveDown(0.2);
      pdf.font(regular).fontSize(18);
      if (typeof body === 'string') pdf.text(body);
      else table(pdf, body);
      pdf.moveDown(0.8);
    }
    if (index === 0) signatureLines(pdf, paper);
  }
  pdf.end();
  return buffer(pdf);
}
