import { excerpt } from '../notifications/notice.ts';

const maxHeadingLength = 80;

/** "Dr. Aydın", "No. 3" and "3. kat" end no sentence, while "room 312. The trap" does. */
function endsSentence(before: string, after: string): boolean {
  const next = after.charAt(0);
  const isAbbreviation = /(^|\s)(Dr|Mrs?|Ms|Prof|St)$|^\d+$/.test(before);
  return !next || (next !== next.toLowerCase() && !isAbbreviation);
}

function firstSentenceOf(text: string): [sentence: string, rest: string] {
  for (const { 0: stop, index } of text.matchAll(/\n|[.!?](\s+|$)/g)) {
    const [before, after] = [text.slice(0, index), text.slice(index + stop.length).trim()];
    const isPoint = stop.startsWith('.');
    if (before && (!isPoint || stop.includes('\n') || endsSentence(before, after))) {
      return [isPoint && !before.endsWith('.') ? before : before + stop, after];
    }
  }
  return [text, ''];
}

/** A request has no title of its own: its first sentence serves. `rest` is all that this leaves unsaid. */
export function splitDescription(description: string): { title: string; rest: string } {
  const text = description.trim();
  const [sentence, rest] = firstSentenceOf(text);
  const isWhole = [...sentence.trim()].length <= maxHeadingLength;
  return { title: excerpt(sentence, maxHeadingLength), rest: isWhole ? rest : text };
}
