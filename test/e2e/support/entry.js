// Steps of sign-in and onboarding, done through the screens.

const TERMS_LABEL = /I accept the terms/;

export async function requestCode(page, email) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export const getCodeInput = (page) => page.getByRole('textbox', { name: 'Code' });

export async function signInByEmail(page, email, getSignInCode) {
  await requestCode(page, email);
  await getCodeInput(page).waitFor();
  await getCodeInput(page).fill(await getSignInCode(email));
}

export const clickContinue = (page) => page.getByRole('button', { name: 'Continue' }).click();

export async function fillBirthStep(page, ageInYears = 16) {
  await page.getByRole('combobox', { name: 'Birth month' }).selectOption({ label: 'March' });
  await page.getByLabel('Birth year').fill(String(new Date().getFullYear() - ageInYears));
}

export async function fillProfileStep(page, { name, gamerTag }) {
  const gradYear = String(new Date().getFullYear() + 2);
  await page.getByLabel('Display name').fill(name);
  await page.getByLabel('Gamer tag').fill(gamerTag);
  await page.getByRole('combobox', { name: 'Graduation year' }).selectOption({ label: gradYear });
  await page.getByRole('combobox', { name: 'High school state' }).selectOption({ label: 'Ohio' });
  await page.getByLabel('GPA').fill('3.6');
}

export const pickGame = (page, name) => page.getByRole('checkbox', { name }).click();

export async function fillRankStep(page) {
  await page.getByRole('combobox', { name: 'Valorant rank' }).selectOption({ label: 'Ascendant' });
  await page.getByLabel('Exact Valorant rank').fill('Ascendant 2');
}

export async function fillPrivacyStep(page) {
  await page.getByRole('radio', { name: 'Recruiters only' }).click();
  await page.getByRole('checkbox', { name: TERMS_LABEL }).click();
}

export async function onboardPlayer(page, profile) {
  await page.getByRole('button', { name: /I'm a player/ }).click();
  await fillBirthStep(page);
  await clickContinue(page);
  await fillProfileStep(page, profile);
  await clickContinue(page);
  await pickGame(page, 'Valorant');
  await clickContinue(page);
  await fillRankStep(page);
  await clickContinue(page);
  await fillPrivacyStep(page);
  await page.getByRole('button', { name: 'Create my profile' }).click();
}

export async function fillRecruiterDetails(page, name) {
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Job title').fill('Head esports coach');
  await page.getByRole('checkbox', { name: TERMS_LABEL }).click();
}
