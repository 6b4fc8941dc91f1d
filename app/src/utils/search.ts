import { foldForSearch } from '@sitehand/core';
import Fuse from 'fuse.js';

export interface Searchable<Item> {
  /** The texts to look in. A match in the first counts for more. */
  fields: (item: Item) => (string | null | undefined)[];
  /** An item whose code or number is the query comes first. The query is folded already. */
  isExact?: (item: Item, query: string) => boolean;
}

const fieldEnd = '\0';
const separators = /[\0\s,;:()"“”/–-]+/;
// A slip in a number or a short word is another number or word.
const correctable = /^\D{4,32}$/;
const fuseOptions = { threshold: 0.34, distance: 10, includeScore: true, ignoreFieldNorm: true };

/** The known words that are nearest to a mistyped one. */
function corrections(word: string, vocabulary: string[]): string[] {
  const pairs = Array.from({ length: word.length - 1 }, (_, at) => word.slice(at, at + 2));
  const candidates = vocabulary.filter((known) => pairs.some((pair) => known.includes(pair)));
  const near = new Fuse(candidates, fuseOptions).search(word);
  return near.filter(({ score }) => score === near[0]?.score).map(({ item }) => item);
}

/** Lower is better: the text's start, then a word's start, then anywhere. Infinity without it. */
function costOf(word: string, text: string): number {
  const at = text.indexOf(word);
  if (at <= 0) return at === 0 ? 0 : Infinity;
  const beginsWord = separators.test(text.charAt(at - 1)) || text.includes(` ${word}`);
  return (beginsWord ? 1 : 4) + (at < text.indexOf(fieldEnd) ? 0 : 2);
}

/**
 * Finds the items that hold every word of a query, best first. Fuse is given only a word that no
 * item holds, to find among the list's distinct words, so its work does not grow with the list.
 */
export function searchIn<Item>(
  items: readonly Item[],
  { fields, isExact }: Searchable<Item>,
): (query: string) => readonly Item[] {
  let folded: string[] | undefined;
  let vocabulary: string[] | undefined;

  return (typed) => {
    const query = foldForSearch(typed);
    if (!query) return items;
    const texts = (folded ??= items.map((item) =>
      foldForSearch([...fields(item), ''].join(fieldEnd)),
    ));

    const sought = [...new Set(query.split(separators))].filter(Boolean).map((word) => {
      if (!correctable.test(word) || texts.some((text) => text.includes(word))) return [word];
      vocabulary ??= [...new Set(texts.join('').split(separators))];
      return corrections(word, vocabulary);
    });
    if (sought.length === 0) return [];

    function cost(text: string): number {
      let sum = 0;
      for (const spellings of sought) {
        sum += spellings.reduce((least, word) => Math.min(least, costOf(word, text)), Infinity);
        if (sum === Infinity) break;
      }
      return sum;
    }

    // Costs are small whole numbers, so a list for each keeps the order without a sort.
    const byCost: Item[][] = [];
    items.forEach((item, index) => {
      const rank = isExact?.(item, query) ? 0 : 1 + cost(texts[index] ?? '');
      if (rank < Infinity) (byCost[rank] ??= []).push(item);
    });
    return byCost.flat();
  };
}
