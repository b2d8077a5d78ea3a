// DEFLATE (RFC 1951) for CSV rows of numbers. A general compressor's search for matches takes most of an export's time
// on Hermes. This one compares each row only with the previous row, and uses one Huffman code that favours digits.

const CARRIAGE_RETURN = 13;
const END_OF_BLOCK = 256;
/** Sixteen length symbols and sixteen distance symbols reach MAX_MATCH_LENGTH and MAX_DISTANCE. */
const MATCH_SYMBOL_COUNT = 16;
const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_LENGTH = 34;
const MAX_DISTANCE = 256;
const MAX_CODE_LENGTH = 11;
const MAX_HEADER_BYTE_LENGTH = 160;

/** The first bit to write is the least significant. */
interface BitField {
  value: number;
  bitCount: number;
}

/** Decoders require a complete code: the sum of 2 ** -length over all symbols is 1. */
function getCodeLength(symbol: number): number {
  if (symbol > END_OF_BLOCK) return 7;
  if (/[\d.,]/.test(String.fromCharCode(symbol))) return 4;
  return symbol < 11 ? MAX_CODE_LENGTH - 1 : MAX_CODE_LENGTH;
}

function createCode(code: number, bitCount: number): BitField {
  let value = 0;
  for (let bit = 0; bit < bitCount; bit++) value = (value << 1) | ((code >> bit) & 1);
  return {value, bitCount};
}

function createCanonicalCodes(codeLengths: number[]): BitField[] {
  const codes = new Array<BitField>(codeLengths.length);
  for (let bitCount = 1, code = 0; bitCount <= MAX_CODE_LENGTH; bitCount++, code *= 2) {
    for (let symbol = 0; symbol < codeLengths.length; symbol++) {
      if (codeLengths[symbol] === bitCount) codes[symbol] = createCode(code++, bitCount);
    }
  }
  return codes;
}

/** A length or distance is a symbol for the leading `symbolBitCount` bits of `offset`, and then its other bits. */
function encodeOffset(offset: number, symbolBitCount: number, getCode: (symbol: number) => BitField): BitField {
  const extraBitCount = Math.max(0, 32 - Math.clz32(offset) - symbolBitCount);
  const {value, bitCount} = getCode((extraBitCount << (symbolBitCount - 1)) + (offset >> extraBitCount));
  return {value: value | ((offset % 2 ** extraBitCount) << bitCount), bitCount: bitCount + extraBitCount};
}

const CODE_LENGTHS = Array.from({length: END_OF_BLOCK + 1 + MATCH_SYMBOL_COUNT}, (_, symbol) => getCodeLength(symbol));
const SYMBOL_CODES = createCanonicalCodes(CODE_LENGTHS);
/** For distance symbols, and for the code lengths in the header. */
const FOUR_BIT_CODES = createCanonicalCodes(new Array(16).fill(4));
const LENGTH_FIELDS = Array.from({length: MAX_MATCH_LENGTH - MIN_MATCH_LENGTH + 1}, (_, offset) =>
  encodeOffset(offset, 3, symbol => SYMBOL_CODES[END_OF_BLOCK + 1 + symbol]),
);
const DISTANCE_FIELDS = Array.from({length: MAX_DISTANCE}, (_, offset) =>
  encodeOffset(offset, 2, symbol => FOUR_BIT_CODES[symbol]),
);
const HEADER_FIELDS: BitField[] = [
  {value: 0b101, bitCount: 3}, // The final block, with a code of its own.
  {value: MATCH_SYMBOL_COUNT, bitCount: 5}, // HLIT
  {value: MATCH_SYMBOL_COUNT - 1, bitCount: 5}, // HDIST
  {value: 15, bitCount: 4}, // HCLEN
  {value: 0, bitCount: 9}, // The three repeat symbols are unused.
  ...FOUR_BIT_CODES.map(code => ({value: code.bitCount, bitCount: 3})),
  ...[...SYMBOL_CODES, ...FOUR_BIT_CODES].map(code => FOUR_BIT_CODES[code.bitCount]),
];

function appendRowFields(bytes: Uint8Array, fields: BitField[]) {
  const symbolCodes = SYMBOL_CODES;
  let fieldCount = fields.length;
  for (let index = 0, distance = Infinity; index < bytes.length;) {
    const rowStart = index;
    const nextRowStart = bytes.indexOf(CARRIAGE_RETURN, rowStart + 1);
    const rowEnd = nextRowStart < 0 ? bytes.length : nextRowStart;
    const matchLimit = distance <= MAX_DISTANCE ? rowEnd : 0;
    while (index < rowEnd) {
      let matchEnd = index;
      while (matchEnd < matchLimit && bytes[matchEnd] === bytes[matchEnd - distance]) matchEnd += 1;
      if (matchEnd - index < MIN_MATCH_LENGTH) {
        for (; index <= matchEnd && index < rowEnd; index += 1) fields[fieldCount++] = symbolCodes[bytes[index]];
        continue;
      }
      const matchLength = Math.min(matchEnd - index, MAX_MATCH_LENGTH);
      fields[fieldCount++] = LENGTH_FIELDS[matchLength - MIN_MATCH_LENGTH];
      fields[fieldCount++] = DISTANCE_FIELDS[distance - 1];
      index += matchLength;
    }
    distance = rowEnd - rowStart;
  }
}

/** Has the interface of fflate's Deflate. It accepts any bytes, but expands other text by up to three eighths. */
export function createNumericDeflate(onData: (bytes: Uint8Array) => void) {
  let pendingFields = HEADER_FIELDS;
  return {
    push(bytes: Uint8Array, isFinal = false): void {
      const fields = pendingFields.slice();
      appendRowFields(bytes, fields);
      if (isFinal) fields.push(SYMBOL_CODES[END_OF_BLOCK], {value: 0, bitCount: 7});

      const output = new Uint8Array(MAX_HEADER_BYTE_LENGTH + 2 * bytes.length);
      let byteLength = 0;
      let value = 0;
      let bitCount = 0;
      for (let index = 0, length = fields.length; index < length; index += 1) {
        const field = fields[index];
        value |= field.value << bitCount;
        for (bitCount += field.bitCount; bitCount >= 8; bitCount -= 8, value >>= 8) output[byteLength++] = value;
      }
      pendingFields = [{value, bitCount}];
      onData(output.subarray(0, byteLength));
    },
  };
}
