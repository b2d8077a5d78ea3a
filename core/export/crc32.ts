const POLYNOMIAL = 0xedb88320;

/** Table n gives the remainder of a byte followed by n zero bytes. */
const TABLES = [8, 16, 24, 32].map(bitCount =>
  Array.from({length: 256}, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < bitCount; bit++) remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    return remainder;
  }),
);

/** Continues `crc32`, which starts at 0. Takes four bytes per step: a bytewise loop dominates an export on Hermes. */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  const [table0, table1, table2, table3] = TABLES;
  // The copy aligns the bytes. Every supported platform is little-endian.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 2);
  let crc = ~crc32;
  for (let index = 0, length = words.length; index < length; index += 1) {
    crc ^= words[index];
    crc = table3[crc & 255] ^ table2[(crc >> 8) & 255] ^ table1[(crc >> 16) & 255] ^ table0[crc >>> 24];
  }
  for (let index = words.byteLength; index < bytes.length; index++)
    crc = table0[(crc ^ bytes[index]) & 255] ^ (crc >>> 8);
  return ~crc >>> 0;
}
