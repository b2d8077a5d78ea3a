import type {SecondRange} from '../../acoustics/events';
import type {LevelSeries} from '../../acoustics/levelSeries';
import {invertRanges} from '../../acoustics/secondRanges';
import {intersectWithPeriod, type SessionStart} from '../localTime';
import {LIMIT_METRICS, type LimitProfile, type LimitProfileId, type LimitRule} from './limitProfiles';
import {createMetricEvaluator, type MetricEvaluator} from './metricEvaluators';

export interface LimitResult extends LimitRule {
  profileId: LimitProfileId;
  status: 'exceeded' | 'within' | 'tooShort' | 'notMeasured';
  /** The number of occurrences of the period, such as nights, that could be assessed. */
  assessedCount: number;
  /** The local days on which the exceeded occurrences began. */
  exceededDayNumbers: number[];
  highestDb: number | null;
}

interface AssessedSession extends SessionStart {
  endedAt: number;
  deviceModel: string;
}

/** Simultaneous sessions get separate tracks, so that one noise heard by two phones is never counted twice. */
function createTrackAssigner() {
  const lastSessions: AssessedSession[] = [];
  return (session: AssessedSession): number => {
    const gapsMs = lastSessions.map(last =>
      last.deviceModel === session.deviceModel ? session.startedAt - last.endedAt : -1,
    );
    const freeIndex = gapsMs.includes(0) ? gapsMs.indexOf(0) : gapsMs.findIndex(gapMs => gapMs > 0);
    const trackIndex = freeIndex < 0 ? lastSessions.length : freeIndex;
    lastSessions[trackIndex] = session;
    return trackIndex;
  };
}

function createRuleAssessor(profileId: LimitProfileId, rule: LimitRule) {
  const occurrences = new Map<string, {dayNumber: number; evaluator: MetricEvaluator}>();
  return {
    addRange(session: AssessedSession, trackIndex: number, series: LevelSeries, range: SecondRange) {
      for (const part of intersectWithPeriod(range, session, rule.period)) {
        const key = `${part.dayNumber}:${trackIndex}`;
        const occurrence = occurrences.get(key) ?? {
          dayNumber: part.dayNumber,
          evaluator: createMetricEvaluator(LIMIT_METRICS[rule.metricName], rule.limitDb),
        };
        occurrences.set(key, occurrence);
        occurrence.evaluator.addRange(series, part, Math.floor(session.startedAt / 1000));
      }
    },

    getResult(): LimitResult {
      const assessedDayNumbers = new Set<number>();
      const exceededDayNumbers = new Set<number>();
      let highestDb: number | null = null;
      for (const {dayNumber, evaluator} of occurrences.values()) {
        const outcome = evaluator.getOutcome();
        if (!outcome) continue;
        assessedDayNumbers.add(dayNumber);
        if (outcome.isExceeded) exceededDayNumbers.add(dayNumber);
        highestDb = Math.max(highestDb ?? 0, outcome.levelDb);
      }
      const assessedStatus = exceededDayNumbers.size > 0 ? 'exceeded' : 'within';
      const unassessedStatus = occurrences.size > 0 ? 'tooShort' : 'notMeasured';
      return {
        ...rule,
        profileId,
        status: highestDb === null ? unassessedStatus : assessedStatus,
        assessedCount: assessedDayNumbers.size,
        exceededDayNumbers: [...exceededDayNumbers],
        highestDb,
      };
    },
  };
}

/** Each phone is assessed separately; a period is exceeded when any phone's measurement of it is. */
export function createLimitAssessor(profiles: readonly LimitProfile[]) {
  const assignTrack = createTrackAssigner();
  const ruleAssessors = profiles.flatMap(({id, rules}) => rules.map(rule => createRuleAssessor(id, rule)));
  return {
    /** Call in order of `startedAt`. */
    addSession(session: AssessedSession, series: LevelSeries, excludedRanges: readonly SecondRange[]) {
      const trackIndex = assignTrack(session);
      for (const range of invertRanges(excludedRanges, series.laeq.length)) {
        for (const ruleAssessor of ruleAssessors) ruleAssessor.addRange(session, trackIndex, series, range);
      }
    },
    getResults: (): LimitResult[] => ruleAssessors.map(ruleAssessor => ruleAssessor.getResult()),
  };
}
