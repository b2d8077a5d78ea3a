import type {UploadProgress} from '../../../core/contracts/audio';
import type {SyncRequest, SyncResponse} from '../../../core/contracts/sync';
import type {Recording} from '../Storage/RecordingRepository';
import type {ScopedBackend} from './BackendClient';

/** With the default timeout, a part could never be transferred below 560 kbit/s. */
const AUDIO_PART_TIMEOUT_MS = 120_000;

type RemoteRecording = Pick<Recording, 'id' | 'byteLength'>;

export const exchangeChanges = (backend: ScopedBackend, body: SyncRequest, signal?: AbortSignal) =>
  backend.sendRequest<SyncResponse>({method: 'POST', path: '/sync', body, signal});

export const fetchUploadProgress = (backend: ScopedBackend, {id, byteLength}: RemoteRecording, signal?: AbortSignal) =>
  backend.sendRequest<UploadProgress>({
    method: 'PUT',
    path: `/audio/${id}`,
    headers: {'Content-Range': `bytes */${byteLength}`},
    signal,
  });

export const uploadAudioPart = (
  backend: ScopedBackend,
  {id, byteLength}: RemoteRecording,
  {offset, bytes}: {offset: number; bytes: Uint8Array},
  signal?: AbortSignal,
) =>
  backend.sendRequest<UploadProgress>({
    method: 'PUT',
    path: `/audio/${id}`,
    headers: {'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${byteLength}`},
    body: bytes,
    timeoutMs: AUDIO_PART_TIMEOUT_MS,
    signal,
  });

export const downloadAudioRange = (
  backend: ScopedBackend,
  recordingId: string,
  {offset, byteLength}: {offset: number; byteLength: number},
  signal?: AbortSignal,
) =>
  backend.sendRequest<Uint8Array>({
    method: 'GET',
    path: `/audio/${recordingId}`,
    headers: {Range: `bytes=${offset}-${offset + byteLength - 1}`},
    responseType: 'bytes',
    timeoutMs: AUDIO_PART_TIMEOUT_MS,
    signal,
  });
