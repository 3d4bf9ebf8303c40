import { buildPlayerUser, fillField, press, renderApp, selectOption } from '../support';

export async function openUpload() {
  const user = buildPlayerUser({ player: { varsity_score: 1000 } });
  const { services } = await renderApp({ user, route: 'ClipUpload' });
  return { user, ...services };
}

export async function fillDetails() {
  await fillField('Title', 'Ace on Haven');
  await selectOption('Game', 'Valorant');
}

export async function submitVideo() {
  await press('Choose a video');
  await fillDetails();
  await press('Upload clip');
}
