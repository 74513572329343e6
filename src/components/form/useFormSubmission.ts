import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useCurrentError } from '../../hooks/useCurrentError';
import { ApiError } from '../../services/api/ApiError';

/**
 * Validates the form, then runs `action` once at a time. The server's field errors go under their
 * fields; `error` holds any other failure.
 */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  action: (values: Output) => Promise<void>,
) {
  const isSubmitting = useRef(false);

  function getFieldErrors(error: unknown): [string, string][] {
    const fields = error instanceof ApiError ? error.response?.fields : undefined;
    return Object.entries(fields ?? {}).filter(([name]) => name in form.getValues());
  }

  const mutation = useMutation({
    mutationFn: action,
    onError(error) {
      for (const [name, message] of getFieldErrors(error)) {
        form.setError(name as Path<Input>, { message }, { shouldFocus: true });
      }
    },
    onSettled() {
      isSubmitting.current = false;
    },
  });

  const currentError = useCurrentError(mutation.error);

  function submitValues(values: Output): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    mutation.mutate(values);
  }

  return {
    submit: () => void form.handleSubmit(submitValues)(),
    isPending: mutation.isPending,
    error: getFieldErrors(currentError).length > 0 ? null : currentError,
    /** Pass to `DiscardGuard`. */
    hasUnsavedChanges: form.formState.isDirty && !mutation.isPending && !mutation.isSuccess,
  };
}
