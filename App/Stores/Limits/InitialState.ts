import type {CustomLimits, LimitProfileId} from '../../../core/report/limits/limitProfiles';

interface LimitsState {
  /** Null until the first launch has chosen the country's default. */
  selectedProfileIds: LimitProfileId[] | null;
  customLimits: CustomLimits;
}

export const initialLimitsState: LimitsState = {
  selectedProfileIds: null,
  customLimits: {startMinute: 22 * 60, endMinute: 7 * 60, averageLimitDb: 35, maxLimitDb: 50},
};
