import { ALL_ROLES } from '../audiences';

export const clipsRoutes = [
  {
    name: 'ClipUpload',
    roles: ['player'],
    path: 'add-clip',
    getComponent: () => require('../../screens/clips/ClipUploadScreen').default,
  },
  {
    name: 'PlayerClips',
    roles: ALL_ROLES,
    path: 'players/:playerId/clips',
    getComponent: () => require('../../screens/clips/PlayerClipsScreen').default,
  },
  {
    name: 'ClipPlayer',
    roles: ALL_ROLES,
    path: 'clips/:clipId',
    getComponent: () => require('../../screens/clips/ClipPlayerScreen').default,
  },
];
