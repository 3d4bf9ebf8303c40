export const schoolsRoutes = [
  {
    // The other roles have Schools as a tab.
    name: 'Schools',
    roles: ['recruiter'],
    path: 'schools',
    options: { headerShown: true },
    getComponent: () => require('../../screens/schools/SchoolsScreen').default,
  },
];
