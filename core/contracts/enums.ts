export const BANDS = ['quiet', 'moderate', 'loud', 'very_loud'] as const;
export type Band = (typeof BANDS)[number];

export const CALIBRATION_METHODS = ['none', 'manual', 'reference_meter'] as const;
export type CalibrationMethod = (typeof CALIBRATION_METHODS)[number];

/** `continued`: the next session of the same night starts at the following sample. */
export const END_REASONS = ['user', 'max_duration', 'scheduled_end', 'continued', 'interruption', 'recovered'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const NOISE_TYPES = ['footsteps', 'music', 'voices', 'dog', 'drilling', 'other'] as const;
export type NoiseType = (typeof NOISE_TYPES)[number];

export const ROOMS = ['bedroom', 'living_room', 'kitchen', 'child_room', 'study', 'whole_home', 'other'] as const;
export type Room = (typeof ROOMS)[number];

export const EFFECTS = [
  'woke_up',
  'could_not_sleep',
  'could_not_work',
  'could_not_relax',
  'left_room',
  'other',
] as const;
export type Effect = (typeof EFFECTS)[number];

export const DIARY_ENTRY_KINDS = ['event', 'session', 'unmeasured'] as const;
export type DiaryEntryKind = (typeof DIARY_ENTRY_KINDS)[number];

export const IDENTITY_PROVIDERS = ['google', 'apple'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];
