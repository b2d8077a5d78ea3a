import fc from 'fast-check';

import {wrapLines} from '../../../core/report/document/lineWrapping';

describe('wrapLines', () => {
  it('loses no character and splits no surrogate pair', () => {
    const text = fc.string({unit: fc.constantFrom('a', 'W', ' ', '\n', '소', '😴'), maxLength: 300, size: 'max'});
    fc.assert(
      fc.property(text, fc.integer({min: 2, max: 60}), (value, widthEm) => {
        const lines = wrapLines(value, widthEm);
        expect(lines.join('')).toBe(value);
        expect(lines.every(line => line.isWellFormed())).toBe(true);
      }),
      {seed: 1},
    );
  });

  it('breaks at spaces and line breaks, and inside a word only when it exceeds the line', () => {
    expect(wrapLines('abc def ghk\nabcdefghk', 4.6)).toEqual(['abc def ', 'ghk\n', 'abcdefg', 'hk']);
  });
});
