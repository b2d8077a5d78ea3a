import {formatValidationError} from '../contracts/errors';
import {type SyncChange, syncChangeSchema, type SyncRecord, type SyncRequest, type SyncResult} from '../contracts/sync';
import type {SessionData} from '../contracts/syncEntities';

export interface Mutation {
  id: string;
  mutationId: string;
  status: 'applied' | 'superseded';
}

export interface StoredState {
  /** At least the changed entities, the sessions of changed diary entries and the entries of deleted sessions. */
  records: SyncRecord[];
  /** At least those with the mutation ID of a change. */
  mutations: Mutation[];
}

type Rejection = Extract<SyncResult, {status: 'rejected'}>;
export type ParsedChange = SyncChange | Rejection;

export const isRejection = (change: ParsedChange): change is Rejection => 'status' in change;

const getMutationKey = ({id, mutationId}: Mutation | SyncChange) => `${id}:${mutationId}`;

const getMapPointId = (record?: SyncRecord) => (record?.entityType === 'session' ? record.data?.mapPointId : null);

function createRejection({entityType, id, mutationId}: SyncRequest['changes'][number], message: string): Rejection {
  return {entityType, id, mutationId, status: 'rejected', message};
}

export const parseChanges = (changes: SyncRequest['changes']): ParsedChange[] =>
  changes.map(change => {
    const result = syncChangeSchema.safeParse(change);
    return result.success ? result.data : createRejection(change, formatValidationError(result.error));
  });

/** Measured values keep their first upload. The cell and the recording can be attached later, once. */
const mergeSessionData = (stored: SessionData, edited: SessionData): SessionData => ({
  ...stored,
  note: edited.note,
  reportTag: edited.reportTag,
  shared: edited.shared,
  mapPointId: edited.mapPointId,
  cellId: stored.cellId ?? edited.cellId,
  recording: stored.recording ?? edited.recording,
});

function createRecord(change: SyncChange, stored: SyncRecord | undefined, now: number): SyncRecord {
  // A device stamps an edit at least 1 ms after the version that it saw; the clamp must not undo that order.
  const updatedAt = Math.min(change.updatedAt, Math.max(now, (stored?.updatedAt ?? 0) + 1));
  const version = {id: change.id, mutationId: change.mutationId, updatedAt, receivedAt: stored?.receivedAt ?? now};
  if (change.entityType === 'diaryEntry') {
    const storedEntry = stored?.entityType === 'diaryEntry' ? stored.data : null;
    const data = change.data && {...change.data, createdAt: (storedEntry ?? change.data).createdAt};
    return {entityType: 'diaryEntry', ...version, data};
  }
  if (change.data && stored?.entityType === 'session' && stored.data) {
    const data = mergeSessionData(stored.data, change.data);
    return {entityType: 'session', ...version, data, audioRemoteId: stored.audioRemoteId};
  }
  return {entityType: 'session', ...version, data: change.data, audioRemoteId: null};
}

/** A tombstone wins and is final; otherwise the later stamp wins, then the greater mutation ID. */
function isWinningVersion(record: SyncRecord, stored: SyncRecord | undefined): boolean {
  if (!stored) return true;
  if (!stored.data || !record.data) return stored.data !== null;
  if (record.updatedAt !== stored.updatedAt) return record.updatedAt > stored.updatedAt;
  return record.mutationId > stored.mutationId;
}

function findStateError(change: SyncChange, stored: SyncRecord | undefined): string | null {
  if (stored) return stored.entityType === change.entityType ? null : `id: belongs to a ${stored.entityType}`;
  const isMissingSamples = change.entityType === 'session' && change.data !== null && change.samples === undefined;
  return isMissingSamples ? 'samples: is required in the first upload of a session' : null;
}

/** Decides a request's writes and results without modifying `state`. No record holds samples, in or out. */
export function mergeChanges(changes: ParsedChange[], state: StoredState, now: number) {
  const records = new Map(state.records.map(record => [record.id, record]));
  const statuses = new Map(state.mutations.map(mutation => [getMutationKey(mutation), mutation.status]));
  const writtenRecords = new Map<string, SyncRecord>();
  const newSamples = new Map<string, string>();
  const newMutations: Mutation[] = [];

  function applyChange(change: SyncChange): Mutation['status'] {
    const stored = records.get(change.id);
    const record = createRecord(change, stored, now);
    if (!isWinningVersion(record, stored)) return 'superseded';
    records.set(record.id, record);
    writtenRecords.set(record.id, record);
    if (!stored && change.entityType === 'session' && change.samples) newSamples.set(record.id, change.samples);
    if (!record.data) newSamples.delete(record.id);
    return 'applied';
  }

  const outcomes = changes.map(change => {
    if (isRejection(change)) return change;
    const {entityType, id, mutationId} = change;
    const stateError = findStateError(change, records.get(id));
    if (stateError) return createRejection(change, stateError);
    let status = statuses.get(getMutationKey(change));
    if (!status) {
      status = applyChange(change);
      statuses.set(getMutationKey(change), status);
      newMutations.push({id, mutationId, status});
    }
    return {entityType, id, mutationId, status};
  });

  // The device that deletes a session may never have seen the entries that another device wrote about it.
  for (const entry of records.values()) {
    const session = entry.entityType === 'diaryEntry' && entry.data?.sessionId && records.get(entry.data.sessionId);
    if (session && !session.data) {
      const updatedAt = Math.max(session.updatedAt, entry.updatedAt + 1);
      applyChange({entityType: 'diaryEntry', id: entry.id, mutationId: session.mutationId, updatedAt, data: null});
    }
  }

  // `records` holds every entity whose change was not rejected.
  const results = outcomes.map((outcome): SyncResult =>
    outcome.status === 'rejected' ? outcome : {...outcome, current: records.get(outcome.id) as SyncRecord},
  );
  const displacedMapPointIds = state.records.flatMap(stored => {
    const pointId = getMapPointId(stored);
    return pointId && pointId !== getMapPointId(records.get(stored.id)) ? [pointId] : [];
  });
  return {results, writtenRecords: [...writtenRecords.values()], newSamples, newMutations, displacedMapPointIds};
}

export type MergeOutcome = ReturnType<typeof mergeChanges>;
