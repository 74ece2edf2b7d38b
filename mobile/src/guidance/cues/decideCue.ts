import { computeDistanceM, type Maneuver, type RouteOption } from '@northstep/core';
import type { VibrationPattern } from '../../services/cues';
import { OFF_ROUTE_DISTANCE_M } from '../progress';
import type { Cue, CueContext } from './Cue';
import { describeArrival, describeDeviation } from './describeSituation';
import { formatOpening, formatTurn, formatUpcomingStep, joinSentences } from './phrases';
import { selectStage, type Stage, type StepCueRecord } from './selectStage';

/** What the user has been told in one session. */
interface CueHistory {
  /** The route that `lastStepCue` belongs to. */
  route: RouteOption | null;
  lastStepCue: StepCueRecord | null;
  deviation: CueContext['deviation'];
  /** A weak signal is reported once between two step cues, because it comes and goes. */
  hasReportedWeakSignal: boolean;
  hasArrived: boolean;
}

interface CueDecision {
  cue: Cue;
  history: CueHistory;
}

export const EMPTY_CUE_HISTORY: CueHistory = {
  route: null,
  lastStepCue: null,
  deviation: null,
  hasReportedWeakSignal: false,
  hasArrived: false,
};

function selectTurnVibration(maneuver: Maneuver): VibrationPattern | null {
  if (maneuver === 'straight') {
    return null;
  }
  if (maneuver.endsWith('left')) {
    return 'left';
  }
  return maneuver.endsWith('right') ? 'right' : 'notice';
}

/** Until a fix matches the route, the first step applies only to a user who is at its start. */
function isStepKnown({ progress, geometry, fix }: CueContext): boolean {
  return (
    progress.estimate.fix !== null ||
    (fix !== null && computeDistanceM(fix, geometry.steps[0]!.start) <= OFF_ROUTE_DISTANCE_M)
  );
}

function formatStage(stage: Stage, { instruction, units }: CueContext): string {
  if (stage === 'opening') {
    return formatOpening(instruction, units);
  }
  return stage === 'turn' ? formatTurn(instruction) : formatUpcomingStep(instruction, units);
}

/** Says why guidance continues after a deviation. */
function formatRecovery(history: CueHistory, { route }: CueContext): string | null {
  if (!history.deviation) {
    return null;
  }
  if (history.deviation === 'joining') {
    return "You're on the route";
  }
  return history.route === route ? 'Back on the route' : 'New route';
}

function decideStepCue(history: CueHistory, context: CueContext): CueDecision | null {
  const { route, progress, instruction } = context;
  const isContinuing = history.route === route && !history.deviation;
  const stage = selectStage(isContinuing ? history.lastStepCue : null, context);
  if (!stage) {
    return null;
  }
  const { step, distanceM, thenStep } = instruction;
  const recoveryText = formatRecovery(history, context);
  const turnVibration = stage === 'turn' ? selectTurnVibration(step.maneuver) : null;
  const mentionsThenStep = thenStep && (stage === 'opening' || stage === 'turn');
  return {
    cue: {
      text: joinSentences(recoveryText, formatStage(stage, context)),
      vibration: turnVibration ?? (recoveryText ? 'notice' : null),
      isUrgent: stage === 'turn',
    },
    history: {
      ...EMPTY_CUE_HISTORY,
      route,
      lastStepCue: {
        stepIndex: step.index,
        stage,
        offsetM: progress.estimate.offsetM,
        distanceM,
        thenStepIndex: mentionsThenStep ? thenStep.index : null,
      },
    },
  };
}

/** Returns the cue that is due and the history that includes it, or null to stay silent. */
export function decideCue(history: CueHistory, context: CueContext): CueDecision | null {
  const { route, progress, deviation } = context;
  if (history.hasArrived) {
    return null;
  }
  if (progress.hasArrived) {
    return {
      cue: { text: describeArrival(context), vibration: 'arrival', isUrgent: false },
      history: { ...history, hasArrived: true },
    };
  }
  if (deviation) {
    if (deviation === history.deviation) {
      return null;
    }
    const hasLeftRoute = !history.deviation && deviation !== 'joining';
    return {
      cue: {
        text: describeDeviation(deviation, context),
        vibration: hasLeftRoute ? 'off_route' : null,
        isUrgent: hasLeftRoute,
      },
      history: { ...history, route, deviation },
    };
  }
  if (context.isSignalWeak && !history.hasReportedWeakSignal) {
    return {
      cue: { text: 'Weak GPS signal.', vibration: null, isUrgent: false },
      history: { ...history, hasReportedWeakSignal: true },
    };
  }
  return isStepKnown(context) ? decideStepCue(history, context) : null;
}
