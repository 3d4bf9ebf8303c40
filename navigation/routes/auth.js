import { SIGNED_OUT } from '../audiences';

export const authRoutes = [
  {
    name: 'Welcome',
    roles: [SIGNED_OUT],
    path: '',
    getComponent: () => require('../../screens/auth/WelcomeScreen').default,
  },
  {
    name: 'SignInEmail',
    roles: [SIGNED_OUT],
    path: 'sign-in',
    getComponent: () => require('../../screens/auth/SignInEmailScreen').default,
  },
  {
    name: 'SignInCode',
    roles: [SIGNED_OUT],
    getComponent: () => require('../../screens/auth/SignInCodeScreen').default,
  },
];
