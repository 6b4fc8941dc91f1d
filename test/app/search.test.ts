import { act, renderHook } from '@testing-library/react-native';
import { useSearch, useSettledQuery } from '../../app/src/hooks/useSearch';
import { searchIn } from '../../app/src/utils/search';

const items = [
  ['Spare for F-10 housing', 'H-200'],
  ['Prefilter pad', 'F-100'],
  ['HEPA filter H14', 'F-10'],
  ['Filter wrench', 'T-7'],
  ['Çatı süzgeci tıkalı', 'R-1'],
  ['Cafe door', 'D-1'],
  ['Işık sensörü', 'E-1'],
  ['İzole bant', 'E-2'],
];
const searchable = {
  fields: (item: string[]) => item,
  isExact: ([, code]: string[], query: string) => code.toLowerCase() === query,
};
const find = (query: string) => searchIn(items, searchable)(query).map(([name]) => name);

test.each([
  ['cati suzgeci', 'Çatı süzgeci tıkalı'],
  ['café', 'Cafe door'],
  ['IŞIK', 'Işık sensörü'],
  ['izole', 'İzole bant'],
  ['  h14,  hepa ', 'HEPA filter H14'],
  ['hepa fitler', 'HEPA filter H14'],
  ['wrnch', 'Filter wrench'],
])('Q1, Q2: "%s" finds %s alone', (query, name) => {
  expect(find(query)).toEqual([name]);
});

test('a name that begins with the query leads, and an exact code leads all', () => {
  expect(find('filter')).toEqual(['Filter wrench', 'HEPA filter H14', 'Prefilter pad']);
  expect(find('F-10')[0]).toBe('HEPA filter H14');
});

test.each(['h15', 'zebra', '(', '.*'])('"%s" is not taken for something else', (query) => {
  expect(find(query)).toEqual([]);
});

test('the list follows the query after a pause, and comes back at once when it is cleared', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(
    (query: string) => useSearch(items, useSettledQuery(query), searchable),
    {
      initialProps: '',
    },
  );
  rerender('cafe');
  expect(result.current).toBe(items);
  act(() => jest.runOnlyPendingTimers());
  expect(result.current).toHaveLength(1);
  rerender('');
  expect(result.current).toBe(items);
  jest.useRealTimers();
});
