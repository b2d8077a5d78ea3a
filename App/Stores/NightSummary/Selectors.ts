import type {RootState} from '..';
import {initialNightSummaryState} from './InitialState';

export const selectOpenNightId = (state: RootState) => state.nightSummary.nightId;

export const selectNightSummaryState = ({nightSummary}: RootState, nightId: string) =>
  nightSummary.nightId === nightId ? nightSummary : initialNightSummaryState;
