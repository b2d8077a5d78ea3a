import {randomBytes} from 'node:crypto';

import type {Account} from '../../core/contracts/auth';
import type {IdentityProvider} from '../../core/contracts/enums';
import type {MapPoint} from '../../core/contracts/map';
import type {SyncRecord, SyncRequest, SyncResponse} from '../../core/contracts/sync';
import {mergeChanges, type Mutation, parseChanges} from '../../core/sync/mergeChanges';
import {MS_PER_HOUR} from '../../core/units';
import {createContentRangeError, parseContentRange} from '../../server/audio/byteRanges';
import {ApiError} from '../../server/errors';

interface StoredEntity {
  record: SyncRecord;
  revision: number;
  samples?: string;
  audio: Buffer;
}

/** One account's data in memory. Conflicts are resolved by the rules that the real server uses. */
export class FakeAccount {
  readonly profile: Account;
  private readonly entities = new Map<string, StoredEntity>();
  private readonly mutations: Mutation[] = [];
  private readonly sequenceNumbers = new Map<string, number>();
  /** Null once withdrawn. */
  private readonly mapPoints = new Map<string, MapPoint | null>();
  private revision = 0;

  constructor(provider: IdentityProvider, now: number) {
    const hashedUserId = randomBytes(32).toString('hex');
    this.profile = {hashedUserId, provider, role: 'member', createdAt: new Date(now).toISOString()};
  }

  /** Includes tombstones. */
  listRecords(): SyncRecord[] {
    return [...this.entities.values()].map(attachSamples);
  }

  syncChanges({cursor, changes, sender}: SyncRequest, now: number, pageSize: number): SyncResponse {
    if (sender && changes.length > 0) {
      const isStale = sender.sequenceNumber < (this.sequenceNumbers.get(sender.id) ?? 0);
      if (isStale) throw new ApiError('stale_request', 'body.sender.sequenceNumber: is stale');
      this.sequenceNumbers.set(sender.id, sender.sequenceNumber);
    }
    const afterRevision = cursor !== null && cursor <= this.revision ? cursor : 0;
    const records = [...this.entities.values()].map(({record}) => record);
    const outcome = mergeChanges(parseChanges(changes), {records, mutations: this.mutations}, now);
    this.mutations.push(...outcome.newMutations);
    outcome.displacedMapPointIds.forEach(id => this.withdrawMapPoint(id));
    for (const record of outcome.writtenRecords) {
      const stored = record.data ? this.entities.get(record.id) : undefined;
      const samples = outcome.newSamples.get(record.id);
      this.entities.set(record.id, {samples, audio: Buffer.alloc(0), ...stored, record, revision: ++this.revision});
    }
    const excludedIds = new Set(outcome.results.filter(({status}) => status !== 'rejected').map(({id}) => id));
    const changedEntities = [...this.entities.values()]
      .filter(({record, revision}) => revision > afterRevision && !excludedIds.has(record.id))
      .sort((first, second) => first.revision - second.revision);
    const hasMore = changedEntities.length > pageSize;
    return {
      results: outcome.results,
      changes: changedEntities.slice(0, pageSize).map(attachSamples),
      cursor: hasMore ? changedEntities[pageSize - 1].revision : this.revision,
      hasMore,
    };
  }

  saveAudioPart(recordingId: string, contentRange: string | undefined, bytes: Buffer, quotaBytes: number) {
    const {start, byteLength} = parseContentRange(contentRange, bytes.length);
    const entity = this.findRecordingEntity(recordingId);
    if (byteLength !== getRecording(entity)!.byteLength) throw createContentRangeError('has the wrong total length');
    if (start !== null && start > entity.audio.length) throw createContentRangeError('leaves a gap');
    if (start === entity.audio.length) {
      const reservedBytes = [...this.entities.values()]
        .filter(candidate => candidate === entity || candidate.audio.length > 0)
        .reduce((sum, candidate) => sum + getRecording(candidate)!.byteLength, 0);
      if (start === 0 && reservedBytes > quotaBytes) throw new ApiError('quota_exceeded', 'The quota is exceeded');
      entity.audio = Buffer.concat([entity.audio, bytes]);
      if (entity.audio.length === byteLength) {
        Object.assign(entity, {record: {...entity.record, audioRemoteId: recordingId}, revision: ++this.revision});
      }
    }
    return {receivedByteLength: entity.audio.length, byteLength};
  }

  getAudio(recordingId: string): Buffer {
    const entity = this.findRecordingEntity(recordingId);
    if (entity.audio.length === getRecording(entity)!.byteLength) return entity.audio;
    throw new ApiError('not_found', 'params.id: the upload is incomplete');
  }

  addMapPoint(id: string, point: MapPoint, now: number) {
    if (Date.parse(point.hour) > now + MS_PER_HOUR) throw new ApiError('invalid_input', 'body.hour: is in the future');
    if (this.mapPoints.get(id) === null) throw new ApiError('point_withdrawn', `Point ${id} was withdrawn`);
    if (!this.mapPoints.has(id)) this.mapPoints.set(id, point);
    return {id};
  }

  withdrawMapPoint(id: string): void {
    this.mapPoints.set(id, null);
  }

  listMapPoints() {
    return [...this.mapPoints].flatMap(([id, point]) => (point ? {id, ...point} : []));
  }

  private findRecordingEntity(recordingId: string): StoredEntity {
    const entity = [...this.entities.values()].find(candidate => getRecording(candidate)?.id === recordingId);
    if (!entity) throw new ApiError('not_found', 'params.id: is not the recording of a synced session');
    return entity;
  }
}

const attachSamples = ({record, samples}: StoredEntity) => (samples ? {...record, samples} : record);

const getRecording = ({record}: StoredEntity) => (record.entityType === 'session' ? record.data?.recording : null);
