import {call, delay, race} from 'typed-redux-saga';

import type {PositionOptions} from '../Services/LocationService';
import {getDependencies} from './SagaContext';

/** A coarser fix would often fall several 100 m cells away. */
const MAX_ACCURACY_M = 200;
const MAXIMUM_AGE_MS = 60_000;

// Network positioning comes first: it works indoors and under Android's approximate permission.
const POSITION_ATTEMPTS: PositionOptions[] = [
  {isHighAccuracy: false, timeoutMs: 8000, maximumAgeMs: MAXIMUM_AGE_MS},
  {isHighAccuracy: true, timeoutMs: 15_000, maximumAgeMs: MAXIMUM_AGE_MS},
];

/** Requires the location permission. Returns null when no sufficiently accurate fix arrives in time. */
export function* getPositionFix() {
  const {location} = yield* getDependencies();
  for (const options of POSITION_ATTEMPTS) {
    const {fix} = yield* race({
      fix: call(() => location.getPosition(options).catch(() => null)),
      timeout: delay(options.timeoutMs),
    });
    if (fix && fix.accuracyM <= MAX_ACCURACY_M) return fix;
  }
  return null;
}
