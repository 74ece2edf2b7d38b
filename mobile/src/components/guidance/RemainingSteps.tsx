import type { Step } from '@northstep/core';
import { memo } from 'react';
import { selectInstruction } from '../../store/guidance/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settingsSlice';
import type { RootState } from '../../store/types';
import { formatDistance } from '../../utils/format';
import { StepRow } from '../routes/StepRow';
import { useGuidanceSelector } from './useGuidanceSelector';

const MemoizedStepRow = memo(StepRow);

const selectUpcomingIndex = (state: RootState) => selectInstruction(state)?.step.index ?? 0;

/** The step on the banner and all that follow it. */
export function RemainingSteps({ steps }: { steps: Step[] }) {
  const units = useAppSelector(selectUnits);
  const upcomingIndex = useGuidanceSelector(selectUpcomingIndex);
  return steps
    .slice(upcomingIndex)
    .map(({ index, maneuver, instruction, distanceM }) => (
      <MemoizedStepRow
        key={index}
        stepNumber={index + 1}
        maneuver={maneuver}
        instruction={instruction}
        distanceText={index < steps.length - 1 ? formatDistance(distanceM, units) : null}
      />
    ));
}
