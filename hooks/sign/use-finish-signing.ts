import { PackageError } from '@/core/package/package-error';
import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { findSigningProblems } from '@/services/packages/sign-package';

import type { SigningForm } from './use-signing-form';

/** Runs every check that needs no key. It calls `onValid`, or marks the fields at fault and jumps to the first. */
export function useFinishSigning(form: SigningForm, onValid: () => void): AsyncAction {
  const context = useAccountContext();

  return useAsyncAction(async () => {
    const problems = await findSigningProblems(context, form.getSigningInput());
    const [firstProblem] = problems;
    form.setProblems(problems);
    if (!firstProblem) {
      onValid();
      return;
    }

    const invalidField = form.fields.find(({ name }) => problems.some(({ fieldName }) => fieldName === name));
    if (!invalidField) {
      const { code, ...details } = firstProblem;
      throw new PackageError(code, `Field "${details.fieldName}" has no input and was refused: ${code}`, {
        details: { ...details, fieldLabel: details.fieldName },
      });
    }
    context.haptics.playFeedback('error');
    form.selectField(invalidField, 'navigation');
  });
}
