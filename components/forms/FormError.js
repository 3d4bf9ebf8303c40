import { useFormState } from 'react-hook-form';

import { Notice } from '../ui';

/** Shows the failure of a submit that belongs to no field. */
export function FormError({ control }) {
  const { errors } = useFormState({ control });
  const message = errors.root?.server?.message;
  if (!message) return null;

  return <Notice accessible role="alert" aria-live="assertive" tone="danger" message={message} />;
}
