import { SIGNED_OUT } from '../audiences';

export const authRoutes = [
  {
    name: 'Welcome',
    roles: [SIGNED_OUT],
    path: '',
    getComponent: () => require('../../screens/auth/WelcomeScreen').default,
  },
];
