import { ProblemMessage } from './ProblemMessage';
import { type StepFrame, StepScreen } from './StepScreen';

/** For an error that no retry resolves. The flow's alternative becomes the primary action. */
export function FinalProblemStep({ frame, error }: { frame: StepFrame; error: unknown }) {
  return (
    <StepScreen title={frame.title} onBack={frame.onBack} primaryAction={frame.secondaryAction}>
      <ProblemMessage error={error} />
    </StepScreen>
  );
}
