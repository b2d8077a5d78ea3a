import {strToU8} from 'fflate';

/** Raw bytes, UTF-8 text, or a little-endian unsigned integer as [byteLength, value]. */
type RecordField = Uint8Array | string | readonly [number, number];

function encodeField(field: RecordField): Uint8Array {
  if (typeof field === 'string') return strToU8(field);
  if (ArrayBuffer.isView(field)) return field;
  const [byteLength, value] = field;
  if (value >= 256 ** byteLength) throw new RangeError(`value must fit in ${byteLength} bytes, received ${value}`);
  const bytes = new Uint8Array(byteLength);
  for (let index = 0; index < byteLength; index++) bytes[index] = value / 256 ** index;
  return bytes;
}

/** Concatenates `fields`. */
export function encodeRecord(fields: readonly RecordField[]): Uint8Array {
  const parts = fields.map(encodeField);
  const record = new Uint8Array(parts.reduce((byteLength, part) => byteLength + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    record.set(part, offset);
    offset += part.length;
  }
  return record;
}
