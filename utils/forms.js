/** Sending only these keeps an edit from overwriting what another user or device has changed. */
export function pickChangedValues(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialValues[name]),
  );
}
