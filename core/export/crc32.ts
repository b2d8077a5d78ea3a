const POLYNOMIAL = 0xedb88320;

/** Table n gives the remainder of a byte followed by n zero bytes. */
const BYTE_TABLES = [8, 16, 24, 32].map(bitCount =>
  Array.from({length: 256}, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < bitCount; bit++) remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    return remainder;
  }),
);

/** Created on first use, since they take 512 kB. */
let bytePairTables: Int32Array[] | undefined;

/** Gives the remainder of two bytes followed by `zeroByteCount` zero bytes. */
function createBytePairTable(zeroByteCount: number): Int32Array {
  const [secondByteTable, firstByteTable] = BYTE_TABLES.slice(zeroByteCount);
  const table = new Int32Array(0x10000);
  for (let pair = 0; pair < 0x10000; pair++) table[pair] = firstByteTable[pair & 255] ^ secondByteTable[pair >> 8];
  return table;
}

/** Continues `crc32`, which starts at 0. Takes four bytes per step: a bytewise loop dominates an export on Hermes. */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  const [firstPairTable, secondPairTable] = (bytePairTables ??= [2, 0].map(createBytePairTable));
  // The copy aligns the bytes. Every supported platform is little-endian.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 2);
  let crc = ~crc32;
  for (let index = 0, length = words.length; index < length; index += 1) {
    crc ^= words[index];
    crc = firstPairTable[crc & 0xffff] ^ secondPairTable[crc >>> 16];
  }
  for (let index = words.byteLength; index < bytes.length; index++)
    crc = BYTE_TABLES[0][(crc ^ bytes[index]) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}
