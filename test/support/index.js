export { fakeApi } from '../fake-api';
export {
  buildNewUser,
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
} from '../fake-api/handlers/session';
export { fakeSocket } from '../fake-api/socket';
export * from './actions';
export * from './clock';
export * from './renderApp';
export * from './renderComponent';
export * from './textSize';
