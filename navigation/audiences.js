// A route's `roles` lists who can open it: user roles, or the two states that precede a role.
export const SIGNED_OUT = 'signedOut';
export const ONBOARDING = 'onboarding';
export const ALL_ROLES = ['player', 'recruiter', 'organizer'];
