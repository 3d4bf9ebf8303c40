/**
 * Creates users through the real API and the mail sink. Each function resolves to the body of
 * GET /me (`id`, `email`, `player`, `recruiter`, ...) with the user's `token` and `api` client.
 */
const crypto = require('node:crypto');

const { createApiClient } = require('./apiClient');
const { runManageCommand } = require('./index');
const { getSignInCode } = require('./mail');

/** Returns `prefix` with random letters. Digits could be refused as a phone number. */
function generateName(prefix) {
  const letters = [...crypto.randomBytes(7)].map((byte) => String.fromCharCode(97 + (byte % 26)));
  return prefix + letters.join('');
}

function generateEmail() {
  return `${generateName('user-')}@firstpick.example`;
}

/** Signs in. An address without an account gives a user who has not been through onboarding. */
async function signIn(stack, email = generateEmail()) {
  const signedOutApi = createApiClient(stack);
  await signedOutApi.post('/auth/code/request', { email });
  const code = await getSignInCode(stack, email);
  const { token, user } = await signedOutApi.post('/auth/code/verify', { email, code });
  return { ...user, token, api: createApiClient(stack, token) };
}

async function reloadUser(user) {
  return { ...user, ...(await user.api.get('/me')) };
}

async function findGame(user, name) {
  const { results } = await user.api.get('/games', { limit: 100 });
  const game = results.find((candidate) => candidate.name === name);
  if (!game) throw new Error(`No game is named ${name}`);
  return game;
}

/** `fields` override the body of POST /players. `games` names the games of the default entries. */
async function createPlayer(stack, { games = ['Valorant'], ...fields } = {}) {
  const user = await signIn(stack);
  const currentYear = new Date().getFullYear();
  const entryGames = await Promise.all(games.map((name) => findGame(user, name)));
  await user.api.post('/players', {
    display_name: generateName('Player '),
    gamer_tag: generateName('tag'),
    grad_year: currentYear + 1,
    state: 'OH',
    gpa: 3.6,
    visibility: 'public',
    birth_year: currentYear - 17,
    birth_month: 1,
    accepts_terms: true,
    game_entries: entryGames.map((game) => ({ game_id: game.id, rank_tier: 7 })),
    ...fields,
  });
  return reloadUser(user);
}

/** `fields` override the body of POST /recruiters. Without `school_id` a new school is requested. */
async function createPendingRecruiter(stack, fields = {}) {
  const user = await signIn(stack);
  await user.api.post('/recruiters', {
    display_name: generateName('Coach '),
    title: 'Head coach',
    accepts_terms: true,
    ...(!fields.school_id && { school_request: { name: generateName('College '), state: 'MI' } }),
    ...fields,
  });
  return reloadUser(user);
}

async function createVerifiedRecruiter(stack, organizer, fields) {
  const recruiter = await createPendingRecruiter(stack, fields);
  await organizer.api.post(`/recruiters/${recruiter.id}/approve`);
  return reloadUser(recruiter);
}

async function createOrganizer(stack) {
  const email = generateEmail();
  await runManageCommand(stack, 'create_organizer', email);
  return signIn(stack, email);
}

module.exports = {
  createOrganizer,
  createPendingRecruiter,
  createPlayer,
  createVerifiedRecruiter,
  findGame,
  generateEmail,
  generateName,
  signIn,
};
