import {useState} from 'react';

import {useBackButton} from './useBackButton';

/** `showPreviousStep` calls `onExit` on the first step. */
export function useWizardSteps<Step>(steps: readonly Step[], onExit?: () => void) {
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useBackButton(showPreviousStep);
  return {
    step: steps[stepIndex],
    position: {stepIndex, stepCount: steps.length},
    isLastStep: stepIndex === steps.length - 1,
    showNextStep: () => setStepIndex(Math.min(steps.length - 1, stepIndex + 1)),
    showPreviousStep: showPreviousStep ?? onExit,
  };
}
