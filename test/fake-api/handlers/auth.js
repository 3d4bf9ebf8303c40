import { Refusal } from '../replies';
import { buildNewUser } from './session';

export const SIGN_IN_CODE = '482916';
export const WRONG_CODE_MESSAGE = "That code isn't right. Check the latest email and try again.";

function startSession(state, email) {
  state.user ??= buildNewUser({ email });
  return { token: 'new-session-token', user: state.user };
}

export const handlers = {
  'POST /auth/code/request': () => undefined,
  'POST /auth/code/verify': ({ state, body }) => {
    if (body.code === SIGN_IN_CODE) return startSession(state, body.email);
    throw new Refusal({
      code: 'code_incorrect',
      message: WRONG_CODE_MESSAGE,
      fields: { code: WRONG_CODE_MESSAGE },
    });
  },
  'POST /auth/apple': ({ state }) => startSession(state, null),
};
