import { ONBOARDING } from '../audiences';

export const onboardingRoutes = [
  {
    name: 'RoleChoice',
    roles: [ONBOARDING],
    path: '',
    getComponent: () => require('../../screens/onboarding/RoleChoiceScreen').default,
  },
  {
    name: 'PlayerOnboarding',
    roles: [ONBOARDING],
    path: 'onboarding/player',
    getComponent: () => require('../../screens/onboarding/PlayerOnboardingScreen').default,
  },
  {
    name: 'RecruiterOnboarding',
    roles: [ONBOARDING],
    path: 'onboarding/recruiter',
    getComponent: () => require('../../screens/onboarding/RecruiterOnboardingScreen').default,
  },
  {
    name: 'EditRecruiter',
    roles: ['recruiter'],
    path: 'recruiter-profile',
    getComponent: () => require('../../screens/onboarding/EditRecruiterScreen').default,
  },
];
