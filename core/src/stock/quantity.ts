import Big from 'big.js';
import { z } from 'zod';
import { refuse, type Refusal, type Ruling } from '../refusal.ts';

const maxDecimals = 3;
const quantityLimit = 1e9;
const maxTypedLength = 40;

// The zero of each script that a number pad may type in: Arabic, Persian, Devanagari, Bengali,
// Thai, Myanmar and full-width. The other nine digits follow it.
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

function plainDigit(letter: string): string {
  const code = letter.charCodeAt(0);
  const zero = zeros.find((each) => code >= each && code < each + 10);
  return zero ? String(code - zero) : letter;
}

/** Not NFKC, which would read 2² as 22. A sign that only ever groups digits becomes a space. */
function inPlainSigns(typed: string): string {
  return typed
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .replace(/\D/g, plainDigit)
    .replace(/[．。]/g, '.')
    .replace(/[，،]/g, ',')
    .replace(/[\s'’٬]/g, ' ');
}

function wrong(message: string): Refusal {
  return refuse(422, 'invalid_field', message);
}

/** Reads a quantity as typed. Comma and point are both decimal marks, except where that is a guess. */
export function readQuantity(typed: string, ownMark: string): Ruling<{ qty: string }> {
  const example = `Enter a number, such as 12 or 2${ownMark}5`;
  if (typed.length > maxTypedLength) return wrong(example);
  const text = inPlainSigns(typed);
  if (!text) return wrong('Enter a quantity');
  if (/^[-−]/.test(text)) return wrong('The quantity must be above 0');
  if (/^\d{1,3}([.,]\d{2,3})+[.,]\d+$/.test(text)) {
    return wrong('Leave out the thousands separator');
  }

  const [, whole = '', mark, decimals = ''] =
    /^(\d*|[1-9]\d{0,2}(?: \d{3})+)(?:([.,٫])(\d*))?$/.exec(text) ?? [];
  if (!whole && !decimals) return wrong(example);

  const qty = Big(`0${whole.replace(/ /g, '')}.${decimals}0`);
  if (mark !== ownMark && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return wrong(
      `“${mark}” could be a thousands separator. Enter ${whole}${decimals} or ${showQuantity(qty.toFixed(), ownMark)}`,
    );
  }
  if (qty.eq(0)) return wrong('The quantity must be above 0');
  if (!qty.round(maxDecimals).eq(qty)) return wrong(`Use at most ${maxDecimals} decimals`);
  if (qty.gte(quantityLimit)) return wrong('The quantity must be under 1 000 000 000');
  return { ok: true, qty: qty.toFixed() };
}

/** As a phone with this mark shows it. Never grouped, so that it can be typed back as it stands. */
export function showQuantity(qty: string, ownMark: string): string {
  return qty.replace('.', ownMark).replace('-', '−');
}

export function quantitySchema(ownMark: string): z.ZodType<string, string | number> {
  return z.union([z.string(), z.number()], 'Enter a quantity').transform((typed, context) => {
    const reading = readQuantity(String(typed), ownMark);
    if (reading.ok) return reading.qty;
    context.addIssue({ code: 'custom', message: reading.message });
    return z.NEVER;
  });
}
