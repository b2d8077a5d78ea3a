import fc from 'fast-check';

import {mergeChanges, parseChanges} from '../../../core/sync/mergeChanges';
import {
  createDiaryChange,
  createNextChange,
  createRecording,
  createSessionChange,
} from '../../server/support/syncFixtures';

const NOW = 1000;
const session = {...createSessionChange(), updatedAt: 0};

/** Applies each request to the state that the previous ones left. */
function applyRequests(requests, now = NOW) {
  const records = new Map();
  const mutations = [];
  let writeCount = 0;
  for (const changes of requests) {
    const outcome = mergeChanges(parseChanges(changes), {records: [...records.values()], mutations}, now);
    for (const record of outcome.writtenRecords) records.set(record.id, record);
    mutations.push(...outcome.newMutations);
    writeCount += outcome.writtenRecords.length + outcome.newMutations.length;
  }
  return {records: [...records.values()], writeCount};
}

const createEditsArbitrary = maxUpdatedAt =>
  fc
    .uniqueArray(fc.record({updatedAt: fc.integer({min: 1, max: maxUpdatedAt}), mutationId: fc.uuid()}), {
      minLength: 1,
      selector: ({mutationId}) => mutationId,
    })
    .map(versions => versions.map((version, index) => createNextChange(session, {note: `edit ${index}`}, version)));
const splitIntoRequests = changes => changes.map(change => [change]);

test('the latest stamp wins, then the greatest mutation ID, in any order and batching', () => {
  const property = fc.property(createEditsArbitrary(3), edits => {
    const getSortKey = ({updatedAt, mutationId}) => `${updatedAt}${mutationId}`;
    const expectedWinner = edits.reduce((first, second) => (getSortKey(first) > getSortKey(second) ? first : second));
    expect(applyRequests([[session, ...edits]]).records).toMatchObject([expectedWinner]);
    expect(applyRequests(splitIntoRequests([session, ...edits.toReversed()])).records).toMatchObject([expectedWinner]);
  });
  fc.assert(property, {seed: 1});
});

test('a tombstone wins at any position, and repeating any prefix of the requests writes nothing', () => {
  const property = fc.property(createEditsArbitrary(2 * NOW), fc.nat(12), fc.nat(12), (edits, index, prefixLength) => {
    const tombstone = createNextChange(session, null);
    const requests = splitIntoRequests([session, ...edits].toSpliced(index, 0, tombstone));
    expect(applyRequests(requests).records).toMatchObject([tombstone]);
    const prefix = requests.slice(0, prefixLength);
    expect(applyRequests([...prefix, ...prefix.toReversed()])).toEqual(applyRequests(prefix));
  });
  fc.assert(property, {seed: 2});
});

test("clamping keeps the order of one device's edits within a server millisecond", () => {
  const edits = ['f', 'a', '0'].map((digit, index) =>
    createNextChange(session, {note: digit}, {updatedAt: 9000 + index, mutationId: digit + session.id.slice(1)}),
  );
  const {records} = applyRequests(splitIntoRequests([session, ...edits]));
  expect(records).toMatchObject([{updatedAt: NOW + 2, data: {note: '0'}}]);
});

test('a stale winning edit does not detach the cell or the recording', () => {
  const attachments = {cellId: '41744:111826', recording: createRecording(10).recording};
  const staleEdit = createNextChange(session, {note: 'edited'}, {updatedAt: 5});
  const {records} = applyRequests([[session, createNextChange(session, attachments), staleEdit]]);
  expect(records).toMatchObject([{data: {...attachments, note: 'edited'}}]);
});

test('a diary entry keeps the time at which it was written', () => {
  const entry = createDiaryChange(null);
  const {records} = applyRequests([[entry], [createNextChange(entry, {createdAt: 1, room: 'kitchen'})]]);
  expect(records).toMatchObject([{data: {...entry.data, room: 'kitchen'}}]);
});
