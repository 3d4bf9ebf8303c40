import { get } from 'react-hook-form';

import { ApiError, getErrorMessage } from '../services/api/errors';
import { playErrorHaptic } from '../utils/haptics';
import { useServices } from './useServices';
import { useSingleFlight } from './useSingleFlight';

/** A field array, such as `game_entries`, has no field of its own to show an error beside. */
function hasField(values, name) {
  const value = get(values, name);
  const isFieldArray = Array.isArray(value) && typeof value[0] === 'object';
  return value !== undefined && !isFieldArray;
}

/**
 * Shows `error` in `form`: each entry of its `fields` beside the field of that name, and whatever
 * has no field in `errors.root.server`, which FormError renders.
 */
export function applyServerError(form, error) {
  const values = form.getValues();
  const fieldErrors = Object.entries(error.fields ?? {});
  const matched = fieldErrors.filter(([name]) => hasField(values, name));
  const unmatched = fieldErrors.filter(([name]) => !hasField(values, name));

  matched.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });

  if (matched.length === 0 || unmatched.length > 0) {
    const message = unmatched.map(([, text]) => text).join(' ') || getErrorMessage(error);
    form.setError('root.server', { type: 'server', message });
  }
}

/** Returns a submit handler that validates, awaits `onSubmit(values)` and shows its failure. */
export function useFormSubmit(form, onSubmit) {
  const { crashReporter } = useServices();

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      playErrorHaptic();
      applyServerError(form, error);
    }
  }

  function submit() {
    // Validation clears only the errors of mounted fields, and any other would block the submit.
    form.clearErrors();
    return form.handleSubmit(submitValues, playErrorHaptic)();
  }

  return useSingleFlight(submit).run;
}
