import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useAsyncAction } from './use-async-action';

/** A form whose `submission.run` validates it and passes the parsed values to `onSubmit`. The caller renders `submission.error`. */
export function useSubmittableForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submission = useAsyncAction(() => form.handleSubmit((values) => onSubmit(values))(), {
    errorDisplay: 'inline',
  });
  return { ...form, submission };
}
