export { fakeApi } from '../fake-api';
export {
  buildNewUser,
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
} from '../fake-api/handlers/session';
export * from './actions';
export * from './renderApp';
export * from './renderComponent';
