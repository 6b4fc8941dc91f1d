interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const lineBreak = /[\n\v\f\u0085\u2028\u2029]/;
const lineSpacing = 1.25;
/** Accents have no width, and would otherwise make a line of any length. */
const narrowestEm = 0.2;

// PDFKit can wrap too, but it holds the event loop for seconds over one very long word.
function wrap(paragraph: string, maxEm: number, emOf: (letter: string) => number): string[] {
  const lines: string[] = [];
  let [line, used] = ['', 0];
  function makeRoom(em: number): void {
    if (!line || used + em <= maxEm) return;
    lines.push(line);
    [line, used] = ['', 0];
  }
  for (const word of paragraph.split(/\s+/)) {
    const letters = [...`${word} `];
    makeRoom(letters.reduce((em, letter) => em + emOf(letter), 0));
    for (const letter of letters) {
      makeRoom(emOf(letter));
      [line, used] = [line + letter, used + emOf(letter)];
    }
  }
  return [...lines, line];
}

/**
 * Writes all of the text in the box, as large as fits, and gives where it ends. Before the letters
 * get hard to read, ¶ stands for its line breaks.
 */
export function writeWithin(pdf: PDFKit.PDFDocument, text: string, box: Box): number {
  pdf.fontSize(1);
  const ems = new Map([...new Set(`${text} ¶`)].map((each) => [each, pdf.widthOfString(each)]));
  const emOf = (letter: string): number => Math.max(narrowestEm, ems.get(letter) ?? 0);
  const asTyped = text.split(lineBreak);
  const runOn = [asTyped.filter((each) => each.trim()).join(' ¶ ')];

  function fit(paragraphs: string[], size = 11): { size: number; lines: string[] } {
    const lines = paragraphs.flatMap((each) => wrap(each, box.width / size, emOf));
    if (lines.length * size * lineSpacing <= box.height) return { size, lines };
    return size < 7 && paragraphs !== runOn ? fit(runOn) : fit(paragraphs, size * 0.9);
  }

  const { size, lines } = fit(asTyped);
  pdf.fontSize(size);
  lines.forEach((line, index) =>
    pdf.text(line.trimEnd(), box.x, box.y + index * size * lineSpacing, { lineBreak: false }),
  );
  return box.y + lines.length * size * lineSpacing;
}
