import { randomInt } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { unique, type TestPerson, type World } from './world.ts';

/** A one-page PDF that is like no other. */
export function makePdf(text = unique()) {
  const pdf = new PDFDocument();
  pdf.fontSize(32).text(text).end();
  return buffer(pdf);
}

/** What an administrator gives a person so that they can sign. */
export const signerDetails = () => ({
  phoneForSignature: `+999${randomInt(1e9, 1e10)}`,
  signerSerial: `TEST-${unique()}`,
});

export function addSigner(world: World, values: Parameters<World['addPerson']>[0] = {}) {
  return world.addPerson({ roles: ['staff', 'approver'], ...signerDetails(), ...values });
}

export async function sendDocument(from: TestPerson, to: { id: string }[], fields = {}) {
  const input = {
    title: 'Boiler service contract',
    approverIds: to.map(({ id }) => id),
    ...fields,
  };
  return from.must('submitDocument', input, new Blob([await makePdf()]));
}
