import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { describeLeave, type LeaveDates } from '@sitehand/core';
import PDFDocument from 'pdfkit';
import { writeWithin } from './fit-text.ts';

/** It names no approver: a form never changes, and may pass to the next one. */
interface LeaveForm extends LeaveDates {
  id: string;
  description: string;
  requester: { fullName: string; username: string; facility: { name: string } };
  unitName: string;
  /** On the facility's wall clock. */
  sent: { date: string; time: string };
}

type Pdf = PDFKit.PDFDocument;

// The built-in fonts drop Turkish letters without an error.
const fontPath = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

const margin = 56;
const width = 483;
const labelWidth = 104;
const footerTop = 750;
const inks = { text: '#000000', soft: '#5C5C5C', line: '#D0D0D0', accent: '#1E6B27' };

function rule(pdf: Pdf, y: number): void {
  pdf.rect(margin, y, width, 0.75).fill(inks.line);
}

function writeRow(pdf: Pdf, label: string, value: string, height = 28): void {
  const top = pdf.y + 20;
  rule(pdf, top - 10);
  pdf
    .fontSize(9)
    .fillColor(inks.soft)
    .text(label, margin, top + 1.5);
  const box = { x: margin + labelWidth, y: top, width: width - labelWidth, height };
  pdf.y = writeWithin(pdf.fillColor(inks.text), value, box);
}

export function drawLeaveForm(form: LeaveForm, at: Date): Promise<Buffer> {
  const { id, description, requester, unitName, sent } = form;
  const pdf = new PDFDocument({
    font: fontPath,
    size: 'A4',
    margin,
    lang: 'en',
    // The subject keeps the reason exactly as typed, also in scripts that the font cannot draw.
    info: {
      Title: 'Leave request',
      Author: requester.fullName,
      Subject: description,
      CreationDate: at,
    },
  });

  pdf.rect(margin, margin, 36, 4).fill(inks.accent);
  pdf
    .fontSize(24)
    .fillColor(inks.text)
    .text('Leave request', margin, margin + 16);
  pdf
    .fontSize(13)
    .fillColor(inks.accent)
    .text(describeLeave(form), margin, pdf.y + 4);
  pdf.moveDown(0.75);

  writeRow(pdf, 'Requested by', `${requester.fullName} (${requester.username})`);
  writeRow(pdf, 'Unit', `${unitName}, ${requester.facility.name}`);
  writeRow(pdf, 'Days', `${form.leaveStart} to ${form.leaveEnd}, both included`);
  writeRow(pdf, 'Sent', `${sent.date} at ${sent.time}`);
  writeRow(pdf, 'Reason', description, footerTop - pdf.y - 30);

  rule(pdf, footerTop);
  pdf.fontSize(8).fillColor(inks.soft);
  pdf.text(
    "Approved only by the approver's mobile signature over this file.",
    margin,
    footerTop + 10,
  );
  pdf.text(`Request ${id}`);
  pdf.end();
  return buffer(pdf);
}
