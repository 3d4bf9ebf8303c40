import { ONBOARDING } from '../audiences';

export const onboardingRoutes = [
  {
    name: 'RoleChoice',
    roles: [ONBOARDING],
    path: '',
    getComponent: () => require('../../screens/onboarding/RoleChoiceScreen').default,
  },
];
