import type {DiaryEntryKind, Effect, NoiseType, Room} from '../contracts/enums';
import {MIN_EVENT_GAP_SEC, type NoiseEvent, type SecondRange} from './events';
import type {LevelSeries} from './levelSeries';
import {getSecondRange} from './secondRanges';

interface EventLabel {
  noiseType: NoiseType | null;
  room: Room | null;
  effect: Effect | null;
  isExcluded: boolean;
}

/** The part of a diary entry that applies to events. Instants are Unix milliseconds. */
export interface LabelledInterval extends EventLabel {
  id: string;
  kind: DiaryEntryKind;
  startedAt: number;
  endedAt: number;
}

export interface LabelledEvent extends NoiseEvent, EventLabel {
  /** The diary entry that excludes the event, or else the entry of kind `event` that describes it. */
  entryId: string | null;
}

type EntryRange = SecondRange & {entry: LabelledInterval};

/** Entries apply by time, so one written on a session also covers a second phone's simultaneous session. */
function getEntryRanges(entries: readonly LabelledInterval[], startedAt: number, durationSec: number): EntryRange[] {
  const session = {startedAt, endedAt: startedAt + durationSec * 1000};
  const ranges: EntryRange[] = [];
  for (const entry of entries) {
    const {startSec, endSec} = getSecondRange(session, entry);
    if (entry.kind !== 'unmeasured' && startSec < endSec) ranges.push({startSec, endSec, entry});
  }
  return ranges.sort((first, second) => first.startSec - second.startSec);
}

/** The seconds of a session that are marked "That was me", as disjoint ranges in time order. */
export function getExcludedRanges(
  entries: readonly LabelledInterval[],
  startedAt: number,
  durationSec: number,
): SecondRange[] {
  const mergedRanges: SecondRange[] = [];
  for (const {startSec, endSec, entry} of getEntryRanges(entries, startedAt, durationSec)) {
    if (!entry.isExcluded) continue;
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange && startSec <= previousRange.endSec)
      previousRange.endSec = Math.max(previousRange.endSec, endSec);
    else mergedRanges.push({startSec, endSec});
  }
  return mergedRanges;
}

export function findMaxDb(lafmax: Int16Array, startSec: number, endSec: number): number {
  let maxTenths = 0;
  for (let index = startSec; index < endSec; index++) if (lafmax[index] > maxTenths) maxTenths = lafmax[index];
  return maxTenths / 10;
}

function splitEvent(event: NoiseEvent, excludedRanges: SecondRange[], lafmax: Int16Array) {
  const parts: (NoiseEvent & {isExcluded: boolean})[] = [];
  let startSec = event.startSec;
  function addPart(endSec: number, isExcluded: boolean) {
    if (endSec <= startSec) return;
    parts.push({startSec, endSec, maxDb: findMaxDb(lafmax, startSec, endSec), isExcluded});
    startSec = endSec;
  }
  for (const range of excludedRanges) {
    addPart(range.startSec, false);
    addPart(Math.min(range.endSec, event.endSec), true);
  }
  addPart(event.endSec, false);

  // A lower threshold adds the quieter onset and decay of an excluded noise. They are not separate events.
  const hasSeparateEvent = parts.some(
    part => !part.isExcluded && (part.endSec - part.startSec >= MIN_EVENT_GAP_SEC || part.maxDb === event.maxDb),
  );
  return hasSeparateEvent ? parts : [{...event, isExcluded: true}];
}

const getOverlapSec = (first: SecondRange, second: SecondRange) =>
  Math.min(first.endSec, second.endSec) - Math.max(first.startSec, second.startSec);

/** Returns the matching entry with the longest overlap. */
function findEntry(event: SecondRange, ranges: EntryRange[], kind: DiaryEntryKind, isExcluded: boolean) {
  let bestEntry: LabelledInterval | null = null;
  let bestOverlapSec = 0;
  for (let index = 0; index < ranges.length; index++) {
    const {entry} = ranges[index];
    if (entry.kind !== kind || entry.isExcluded !== isExcluded) continue;
    const overlapSec = getOverlapSec(event, ranges[index]);
    if (overlapSec <= bestOverlapSec) continue;
    bestEntry = entry;
    bestOverlapSec = overlapSec;
  }
  return bestEntry;
}

function labelEvent(event: NoiseEvent, ranges: EntryRange[], isExcluded: boolean): LabelledEvent {
  const eventEntry = findEntry(event, ranges, 'event', isExcluded);
  const sessionEntry = findEntry(event, ranges, 'session', isExcluded);
  return {
    startSec: event.startSec,
    endSec: event.endSec,
    maxDb: event.maxDb,
    isExcluded,
    entryId: (eventEntry ?? (isExcluded ? sessionEntry : null))?.id ?? null,
    noiseType: eventEntry?.noiseType ?? sessionEntry?.noiseType ?? null,
    room: eventEntry?.room ?? sessionEntry?.room ?? null,
    effect: eventEntry?.effect ?? sessionEntry?.effect ?? null,
  };
}

/**
 * Applies diary entries to the events of the session that starts at `startedAt`. A partly excluded event is split, and
 * an entry about the whole session supplies the fields that an event's own entry leaves empty.
 */
export function labelEvents(
  events: readonly NoiseEvent[],
  {lafmax}: LevelSeries,
  startedAt: number,
  entries: readonly LabelledInterval[],
): LabelledEvent[] {
  const findEntryRanges = createOverlapFinder(getEntryRanges(entries, startedAt, lafmax.length));
  const findExcludedRanges = createOverlapFinder(getExcludedRanges(entries, startedAt, lafmax.length));
  const labelledEvents: LabelledEvent[] = [];
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const entryRanges = findEntryRanges(event);
    const excludedRanges = findExcludedRanges(event);
    if (excludedRanges.length === 0) {
      labelledEvents.push(labelEvent(event, entryRanges, false));
      continue;
    }
    for (const part of splitEvent(event, excludedRanges, lafmax)) {
      labelledEvents.push(labelEvent(part, entryRanges, part.isExcluded));
    }
  }
  return labelledEvents;
}

/** A sweep line: `sortedRanges` and successive events must both be in time order. */
function createOverlapFinder<Range extends SecondRange>(sortedRanges: Range[]): (event: SecondRange) => Range[] {
  let activeRanges: Range[] = [];
  let nextIndex = 0;
  return ({startSec, endSec}) => {
    while (nextIndex < sortedRanges.length && sortedRanges[nextIndex].startSec < endSec) {
      activeRanges.push(sortedRanges[nextIndex++]);
    }
    if (activeRanges.length > 0) activeRanges = activeRanges.filter(range => range.endSec > startSec);
    return activeRanges;
  };
}
