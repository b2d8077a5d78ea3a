import {MAX_OFFSET_DB, MIN_OFFSET_DB, OFFSET_STEP_DB} from '../contracts/sessionLimits';

/** The offset that makes `measuredDb` equal `referenceDb`, to the nearest step. Null outside the offset range. */
export function proposeOffset(measuredDb: number, referenceDb: number): number | null {
  // Adding zero turns −0 into 0.
  const offsetDb = Math.round((referenceDb - measuredDb) / OFFSET_STEP_DB) * OFFSET_STEP_DB + 0;
  return offsetDb >= MIN_OFFSET_DB && offsetDb <= MAX_OFFSET_DB ? offsetDb : null;
}
