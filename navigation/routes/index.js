import { authRoutes } from './auth';
import { clipsRoutes } from './clips';
import { messagesRoutes } from './messages';
import { moderationRoutes } from './moderation';
import { onboardingRoutes } from './onboarding';
import { organizerApprovalsRoutes } from './organizerApprovals';
import { organizerTournamentsRoutes } from './organizerTournaments';
import { playersRoutes } from './players';
import { recruitingRoutes } from './recruiting';
import { schoolsRoutes } from './schools';
import { settingsRoutes } from './settings';
import { tournamentsRoutes } from './tournaments';

/**
 * @typedef {object} StackRoute
 * @property {string} name
 * @property {string[]} roles Who can open it; see navigation/audiences.
 * @property {() => import('react').ComponentType} getComponent Loads the screen on first use.
 * @property {string} [path] The deep link, such as `players/:playerId`.
 * @property {object} [options] Options of the stack screen.
 */

/** @type {StackRoute[]} */
const STACK_ROUTES = [
  ...authRoutes,
  ...onboardingRoutes,
  ...playersRoutes,
  ...clipsRoutes,
  ...tournamentsRoutes,
  ...organizerTournamentsRoutes,
  ...organizerApprovalsRoutes,
  ...moderationRoutes,
  ...messagesRoutes,
  ...schoolsRoutes,
  ...recruitingRoutes,
  ...settingsRoutes,
];

/** For an audience without tabs, the first route is the initial screen. */
export function getStackRoutes(audience) {
  return STACK_ROUTES.filter((route) => route.roles.includes(audience));
}
