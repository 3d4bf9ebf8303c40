/** The stages of a recruiter's pipeline, in order. `tone` is a key of `tones`. */
export const STAGES = [
  { value: 'prospect', label: 'Prospect', tone: 'neutral' },
  { value: 'contacted', label: 'Contacted', tone: 'accent' },
  { value: 'evaluating', label: 'Evaluating', tone: 'info' },
  { value: 'offered', label: 'Offered', tone: 'warning' },
  { value: 'committed', label: 'Committed', tone: 'success' },
  { value: 'passed', label: 'Passed', tone: 'danger' },
];

export function getStage(value) {
  return STAGES.find((stage) => stage.value === value);
}
