import { getStateName } from '../../constants/states';

/** "Lakemont, Michigan" */
export function formatSchoolLocation({ city, state }) {
  return [city, getStateName(state)].filter(Boolean).join(', ');
}

export function isFullFit(fit) {
  return fit !== null && fit.met_count === fit.requirement_count;
}
