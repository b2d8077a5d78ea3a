import type {UnknownAction} from '@reduxjs/toolkit';
import {buffers, channel} from 'redux-saga';
import {call, select} from 'typed-redux-saga';

import type {Coordinates} from '../../../core/geo/cell';
import type {AudioMode, NightPlan} from '../../Models/Measurement';
import {createLiveStatistics} from '../../Services/Measurement/LiveStatistics';
import {createSaveQueue} from '../../Services/Measurement/SaveQueue';
import {loadCalibration} from '../../Services/Storage/CalibrationRepository';
import {selectNote} from '../../Stores/Measurement/Selectors';
import {getActiveStorage, getDependencies} from '../SagaContext';

/** The state of one measurement from Start to Stop. It keeps the scope and calibration that it started with. */
export function* createMeasurementRun(audioMode: AudioMode, night: NightPlan | null) {
  const {scopeManager} = yield* getDependencies();
  const storage = yield* getActiveStorage();
  return {
    storage,
    audioMode,
    night,
    calibration: yield* call(loadCalibration, storage, scopeManager),
    liveStatistics: createLiveStatistics(),
    saveQueue: createSaveQueue(),
    /** Carries actions from callbacks, which run outside the saga, to the store. */
    actionChannel: channel<UnknownAction>(buffers.expanding()),
    note: yield* select(selectNote),
    position: null as Coordinates | null,
    /** The end of the last session, in Unix milliseconds. */
    endedAt: 0,
  };
}

export type MeasurementRun =
  ReturnType<typeof createMeasurementRun> extends Generator<unknown, infer Run> ? Run : never;
