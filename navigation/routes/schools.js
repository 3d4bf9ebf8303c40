import { ALL_ROLES } from '../audiences';

export const schoolsRoutes = [
  {
    // The other roles have Schools as a tab.
    name: 'Schools',
    roles: ['recruiter'],
    path: 'schools',
    options: { headerShown: true },
    getComponent: () => require('../../screens/schools/SchoolsScreen').default,
  },
  {
    name: 'SchoolProfile',
    roles: ALL_ROLES,
    path: 'schools/:schoolId',
    getComponent: () => require('../../screens/schools/SchoolProfileScreen').default,
  },
  {
    name: 'EditSchool',
    roles: ['recruiter', 'organizer'],
    path: 'my-school/edit',
    getComponent: () => require('../../screens/schools/EditSchoolScreen').default,
  },
  {
    name: 'EditOpening',
    roles: ['recruiter'],
    path: 'my-school/opening',
    getComponent: () => require('../../screens/schools/EditOpeningScreen').default,
  },
  {
    name: 'SchoolActivity',
    roles: ['player'],
    path: 'school-activity',
    getComponent: () => require('../../screens/schools/SchoolActivityScreen').default,
  },
];
