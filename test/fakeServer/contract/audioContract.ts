import {AUDIO_PART_BYTE_LENGTH as PART_LENGTH} from '../../../core/contracts/audio';
import {
  createNextChange,
  createRecording,
  createSessionChange,
  postSync,
  pullAllRecords,
  putAudioPart,
  uploadRecordedSession,
} from '../../server/support/syncFixtures';

export const AUDIO_QUOTA_BYTES = 3 * PART_LENGTH;

export function defineAudioContract({signIn}) {
  let device;
  beforeEach(async () => {
    device = await signIn();
  });
  const getAudio = (recordingId, range?) => device.request('GET', `/audio/${recordingId}`, {headers: range && {range}});

  test('resumes an upload, ignores repeated parts and announces completion through sync', async () => {
    const {recording, audio} = createRecording(2 * PART_LENGTH + 5);
    const {cursor} = await postSync(device, [createSessionChange({recording})]);
    const progressQuery = {headers: {'content-range': `bytes */${audio.length}`}};
    const getProgress = async () => (await device.request('PUT', `/audio/${recording.id}`, progressQuery)).body;

    expect(await getProgress()).toEqual({receivedByteLength: 0, byteLength: audio.length});
    await Promise.all([1, 2].map(() => putAudioPart(device, recording.id, audio, 0)));
    await putAudioPart(device, recording.id, Buffer.alloc(audio.length), 0);
    expect((await getProgress()).receivedByteLength).toBe(PART_LENGTH);
    expect((await putAudioPart(device, recording.id, audio, 2)).status).toBe(400);
    expect((await getAudio(recording.id)).status).toBe(404);
    expect(await pullAllRecords(device, cursor)).toEqual([]);

    await putAudioPart(device, recording.id, audio, 1);
    expect((await putAudioPart(device, recording.id, audio, 2)).body.receivedByteLength).toBe(audio.length);
    expect(await pullAllRecords(device, cursor)).toMatchObject([{audioRemoteId: recording.id}]);
    const {status, body} = await getAudio(recording.id);
    expect([status, audio.equals(body)]).toEqual([200, true]);
  });

  test('serves ranges within and across parts', async () => {
    const {recording, audio} = await uploadRecordedSession(device, PART_LENGTH + 10);
    for (const [range, expectedBytes] of [
      ['0-0', audio.subarray(0, 1)],
      [`${PART_LENGTH - 2}-${PART_LENGTH}`, audio.subarray(PART_LENGTH - 2, PART_LENGTH + 1)],
      [`${PART_LENGTH}-${3 * PART_LENGTH}`, audio.subarray(PART_LENGTH)],
      [`${PART_LENGTH + 4}-`, audio.subarray(PART_LENGTH + 4)],
      ['-12', audio.subarray(-12)],
    ]) {
      expect(await getAudio(recording.id, `bytes=${range}`)).toMatchObject({status: 206, body: expectedBytes});
    }
    expect((await getAudio(recording.id, `bytes=${audio.length}-`)).status).toBe(416);
  });

  test('refuses a range that disagrees with the body, the part size or the session', async () => {
    const {recording, audio} = createRecording(10);
    await postSync(device, [createSessionChange({recording})]);
    const putAudio = (headers?) => device.request('PUT', `/audio/${recording.id}`, {body: audio, headers});
    for (const range of ['0-8/10', '1-10/11', '0-9/20', '9-0/10', '*/10', `${PART_LENGTH}-${PART_LENGTH + 9}/10`]) {
      const {status, body} = await putAudio({'content-range': `bytes ${range}`});
      expect([status, body.message]).toEqual([400, expect.stringContaining('content-range')]);
    }
    expect((await putAudioPart(device, recording.id, audio.subarray(1), 0)).status).toBe(400);
    expect((await putAudio()).body).toEqual({receivedByteLength: 10, byteLength: 10});
  });

  test('refuses the first part over the quota until a deletion frees space', async () => {
    const first = await uploadRecordedSession(device, 2 * PART_LENGTH);
    const {recording, audio} = createRecording(PART_LENGTH + 1);
    await postSync(device, [createSessionChange({recording})]);
    const response = await putAudioPart(device, recording.id, audio, 0);
    expect(response).toMatchObject({status: 413, body: {code: 'quota_exceeded'}});

    await postSync(device, [createNextChange(first.session, null)]);
    expect((await putAudioPart(device, recording.id, audio, 0)).status).toBe(200);
    expect((await getAudio(first.recording.id)).status).toBe(404);
    expect((await putAudioPart(device, first.recording.id, first.audio, 0)).status).toBe(404);
  });

  test("does not let an account read, overwrite or delete another's audio by ID", async () => {
    const {session, recording, audio} = await uploadRecordedSession(device, 100);
    const otherMember = await signIn();
    expect((await putAudioPart(otherMember, recording.id, audio, 0)).status).toBe(404);
    await postSync(otherMember, [session]);
    expect((await otherMember.request('GET', `/audio/${recording.id}`)).status).toBe(404);
    await putAudioPart(otherMember, recording.id, Buffer.alloc(100), 0);
    await postSync(otherMember, [createNextChange(session, null)]);
    expect((await getAudio(recording.id)).body).toEqual(audio);
  });
}
