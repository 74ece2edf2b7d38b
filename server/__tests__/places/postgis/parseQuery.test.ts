import {
  listRelaxedQueries,
  parseAddressQueries,
  tokenizeQuery,
} from '../../../src/places/postgis/parseQuery';
import { normalizeText } from '../../../src/places/splitWords';

test.each([
  ['Draaiweg 53C', 53, '53c', 'draaiweg'],
  ['53 c Draaiweg', 53, '53c', 'draaiweg'],
  ['Ludviginkatu 2-4, Helsinki', 2, '24', 'ludviginkatu helsinki'],
  ['148A-BS Oudegracht', 148, '148abs', 'oudegracht'],
  ['5 bis Avenue Foch', 5, '5bis', 'avenue foch'],
])('reads the house number of "%s"', (query, baseNumber, houseNumber, streetWords) => {
  const [addressQuery] = parseAddressQueries(query);

  expect(addressQuery).toMatchObject({ baseNumber, houseNumber });
  expect(normalizeText(addressQuery.streetQuery)).toBe(streetWords);
});

test('reads each number of a query as a possible house number', () => {
  const addressQueries = parseAddressQueries('Straße des 17. Juni 135');

  expect(addressQueries.map(({ baseNumber }) => baseNumber)).toEqual([17, 135]);
});

test('keeps the first 12 words of a query', () => {
  expect(tokenizeQuery('word '.repeat(40))).toHaveLength(12);
});

test('keeps the last words of a query without a house number', () => {
  expect(listRelaxedQueries('Old Market Square')).toEqual(['Old Market Square']);
});

test('relaxes a pasted address from its end', () => {
  expect(listRelaxedQueries('High Street 1, Leeds, England, UK')).toEqual([
    'High Street 1, Leeds, England, UK',
    'High Street 1, Leeds, England',
    'High Street 1, Leeds',
  ]);
});
