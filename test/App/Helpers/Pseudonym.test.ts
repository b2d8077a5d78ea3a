import {hash} from 'node:crypto';

import {getPseudonym} from '../../../App/Helpers/Pseudonym';

test('pseudonyms are short, and rarely shared among a thousand members', () => {
  const pseudonyms = Array.from({length: 1000}, (_, index) => getPseudonym(hash('sha256', String(index))));

  expect(pseudonyms.filter(pseudonym => !/^[A-Z][a-z]{2,6} [A-Z][a-z]{2,5} \d\d$/.test(pseudonym))).toEqual([]);
  expect(new Set(pseudonyms).size).toBeGreaterThan(980);
});
