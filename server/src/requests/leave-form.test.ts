import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { drawLeaveForm } from './leave-form.ts';

const form = {
  id: '0b0e3f0a-6f0c-4b53-9d55-0e6a3c1f7a10',
  leaveStart: '2026-09-14',
  leaveEnd: '2026-09-16',
  requester: { fullName: 'İlker Işıkoğlu <&>"', username: 'i.isik', facility: { name: 'Şişli' } },
  unitName: 'Çağrı (Gece) \\ Ünitesi',
  sent: { date: '2026-09-01', time: '00:30' },
};

/** Reads the form back with another library than the one that wrote it. */
async function readBack(description: string) {
  const data = new Uint8Array(await drawLeaveForm({ ...form, description }, new Date()));
  const pdf = await getDocument({ data }).promise;
  const lines = (await (await pdf.getPage(1)).getTextContent()).items.filter(({ str }) =>
    str.trim(),
  );
  const footer = lines.findIndex(({ str }) => str.startsWith('Approved only'));
  return {
    pages: pdf.numPages,
    text: lines.map(({ str }) => str).join('\n'),
    reason: lines.slice(lines.findIndex(({ str }) => str === 'Reason') + 1, footer),
    footerY: lines[footer].transform[5],
    subject: (await pdf.getMetadata()).info.Subject,
  };
}

test('Turkish letters and <&>" come out as text, beside the dates as they were asked for', async () => {
  const reason = 'ÇĞİÖŞÜ çğıöşü ₺ <b>&amp;"(x)" \\n';
  expect((await readBack(reason)).text.split('\n')).toEqual(
    expect.arrayContaining([
      '14–16 September 2026, 3 days',
      'İlker Işıkoğlu <&>" (i.isik)',
      'Çağrı (Gece) \\ Ünitesi, Şişli',
      reason,
    ]),
  );
});

test.each([
  ['prose', 'Annemin ameliyatı için şehir dışına çıkacağım. '],
  ['one word of the widest letter', 'W'],
  ['2,500 lines', 'ş\n'],
])(
  'a reason of 5,000 characters, as %s, is whole and clear of the edges of one page',
  async (_, piece) => {
    const typed = piece.repeat(5000).slice(0, 5000).trim();
    const { pages, reason, footerY } = await readBack(typed);

    expect(pages).toBe(1);
    expect(reason.map(({ str }) => str.replace(/[\s¶]/g, '')).join('')).toBe(
      typed.replace(/\s/g, ''),
    );
    expect(Math.min(...reason.map(({ transform }) => transform[5]))).toBeGreaterThan(footerY + 16);
    expect(Math.max(...reason.map(({ transform, width }) => transform[4] + width))).toBeLessThan(
      545,
    );
  },
);

test('a script that the font cannot draw is still in the signed file', async () => {
  expect((await readBack('探亲 🙏')).subject).toBe('探亲 🙏');
});
