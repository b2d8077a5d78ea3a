import {z} from 'zod';

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

/** Every uploaded part starts at a multiple of this length; only the last may be shorter. */
export const AUDIO_PART_BYTE_LENGTH = 1024 * 1024;
export const MAX_RECORDING_BYTE_LENGTH = 128 * AUDIO_PART_BYTE_LENGTH;

/** The next part starts at `receivedByteLength`; the upload is complete when it equals `byteLength`. */
export const uploadProgressSchema = z.object({receivedByteLength: z.int(), byteLength: z.int()});
export type UploadProgress = z.infer<typeof uploadProgressSchema>;
