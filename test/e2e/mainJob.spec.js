import fs from 'node:fs';

import { expect, generateEmail, generateName, sendMessage, test } from './support';
import { fillRecruiterDetails, onboardPlayer, signInByEmail } from './support/entry';

const DIRECTORY_CSV = `UNITID,INSTNM,CITY,STABBR,WEBADDR,SECTOR,UGOFFER,DEGGRANT,CYACTIVE
900001,Larkspur State University,Larkspur,OH,www.larkspur.example/,1,1,1,1
900002,Larkspur Community College,Larkspur,OH,www.lcc.example/,4,1,1,1
`;

/** The queue is shared with other tests and lists the oldest first, so this may scroll. */
async function findInQueue(page, locator) {
  await page.getByRole('tab', { name: 'Recruiters' }).hover();
  await expect(async () => {
    if (!(await locator.isVisible())) await page.mouse.wheel(0, 600);
    await expect(locator).toBeVisible({ timeout: 250 });
  }).toPass();
  return locator;
}

test('a coach signs up, is approved, finds a new player and gets an answer', async ({
  openApp,
  organizer,
  getSignInCode,
  runManageCommand,
}, testInfo) => {
  test.slow();
  const gamerTag = generateName('flick');
  const coachName = generateName('Coach ');
  const csvPath = testInfo.outputPath('directory.csv');
  fs.writeFileSync(csvPath, DIRECTORY_CSV);
  await runManageCommand('import_schools', csvPath);
  const player = await openApp(null);
  const coach = await openApp(null);

  await test.step('the player signs up and builds a recruiters-only profile', async () => {
    await signInByEmail(player, generateEmail(), getSignInCode);
    await onboardPlayer(player, { name: 'Maya O.', gamerTag });
    await player.getByRole('tab', { name: /Inbox/ }).click();
    await expect(player.getByText('No messages yet')).toBeVisible();
  });

  await test.step('the coach signs up at an imported college', async () => {
    await signInByEmail(coach, generateEmail(), getSignInCode);
    await coach.getByRole('button', { name: /I'm a recruiter/ }).click();
    await coach.getByRole('searchbox', { name: 'Search schools' }).fill('larkspur st');
    await coach.getByRole('button', { name: /Larkspur State University/ }).click();
    await fillRecruiterDetails(coach, coachName);
    await coach.getByRole('button', { name: 'Submit for verification' }).click();
    await expect(coach.getByText("We're verifying your account")).toBeVisible();
  });

  await test.step("an Organizer approves, and the coach's open app follows", async () => {
    const queue = await openApp(organizer, '/approvals');
    const approveButton = queue.getByRole('button', { name: `Approve ${coachName}` });
    await (await findInQueue(queue, approveButton)).click();
    await queue.getByRole('button', { name: 'Yes, approve' }).click();
    await expect(coach.getByText("We're verifying your account")).toBeHidden();
  });

  await test.step('the coach finds the player and writes', async () => {
    await coach.getByRole('tab', { name: /Players/ }).click();
    await coach.getByRole('searchbox', { name: 'Name or gamer tag' }).fill(gamerTag);
    await coach.getByText(gamerTag).click();
    await coach.getByRole('button', { name: 'Message', exact: true }).click();
    await sendMessage(coach, 'Would you like to try out?');
  });

  await test.step('the player gets it live and answers', async () => {
    await expect(player.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
    await player.getByText('Would you like to try out?', { exact: true }).first().click();
    await sendMessage(player, 'Yes, I would love to.');
    await expect(
      coach.getByTestId('message-list').getByText('Yes, I would love to.'),
    ).toBeVisible();
  });
});
