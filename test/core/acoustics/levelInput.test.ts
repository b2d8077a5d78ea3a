import fc from 'fast-check';

import {parseLevelInput} from '../../../core/acoustics/levelInput';

describe('parseLevelInput', () => {
  it.each(['63.5', '63,5', ' 63, 5 ', '63.5dB', '63,5 dB(A)', '63.50 dBA', '+63.5', '６３．５', '63.5\u00A0dB'])(
    'reads %j as 63.5',
    text => {
      expect(parseLevelInput(text)).toBe(63.5);
    },
  );

  it('reads a level as any locale formats it', () => {
    const locale = fc.constantFrom('de', 'fr', 'ko', 'ar-EG', 'fa', 'bn', 'my', 'hi-u-nu-deva', 'th-u-nu-thai');
    fc.assert(
      fc.property(fc.integer({min: 200, max: 1300}), locale, (tenths, localeName) => {
        expect(parseLevelInput((tenths / 10).toLocaleString(localeName))).toBe(tenths / 10);
      }),
      {seed: 1},
    );
  });

  it.each([
    ['', 'not_a_number'],
    ['loud', 'not_a_number'],
    ['6 3', 'not_a_number'],
    ['1e2', 'not_a_number'],
    ['63,5,1', 'not_a_number'],
    ['635', 'out_of_range'],
    ['19.9', 'out_of_range'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseLevelInput(text)).toBe(expectedError);
  });
});
