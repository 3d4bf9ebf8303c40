import { getStateName } from '../constants/states';

/** "Columbus, Ohio", or the state alone for a school without a city. */
export function formatSchoolLocation({ city, state }) {
  return [city, getStateName(state)].filter(Boolean).join(', ');
}

/** "https://www.osu.edu/about" → "osu.edu". The directory writes some addresses without a scheme. */
export function getWebsiteDomain(website) {
  return website.toLowerCase().replace(/^(https?:\/\/)?(www\d?\.)?|[/:?#].*$/g, '');
}

/** True when the domain of `email` is `domain`, or one of the two is a subdomain of the other. */
export function isEmailAtDomain(email, domain) {
  const emailDomain = email.split('@').at(-1);
  return `.${emailDomain}`.endsWith(`.${domain}`) || domain.endsWith(`.${emailDomain}`);
}

/** `fit` is `{ met_count, requirement_count }`, or null for a school without openings. */
export function isFullFit(fit) {
  return fit !== null && fit.met_count === fit.requirement_count;
}

/** "Valorant Duelist opening", or "Valorant opening" for any role. */
export function formatOpeningTitle({ game_name: gameName, role }) {
  return [gameName, role, 'opening'].filter(Boolean).join(' ');
}
