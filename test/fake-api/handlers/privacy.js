export const handlers = {
  'DELETE /me': () => undefined,
  'GET /me/export': ({ user }) => ({
    exported_at: new Date().toISOString(),
    account: { id: user.id, email: user.email },
    sections: {},
  }),
  'GET /legal/contact': () => ({ email: 'support@firstpick.test' }),
};
