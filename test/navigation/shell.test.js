import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef, openScreen } from '../../navigation/navigationRef';
import {
  buildNewUser,
  buildOrganizerUser,
  buildPlayerUser,
  buildRecruiterUser,
  getCurrentRoute,
  press,
  renderApp,
  runAction,
} from '../support';

function getTabNames() {
  return within(screen.getByLabelText('Main'))
    .getAllByRole('tab')
    .map((tab) => tab.props.accessibilityLabel);
}

describe('initial screen', () => {
  it('is Welcome without a session', async () => {
    await renderApp();

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  it('is the role choice for a user without a role', async () => {
    await renderApp({ user: buildNewUser() });

    expect(getCurrentRoute().name).toBe('RoleChoice');
  });
});

describe('tabs', () => {
  it.each([
    ['player', buildPlayerUser, ['Home', 'Rankings', 'Tournaments', 'Schools', 'Inbox']],
    ['recruiter', buildRecruiterUser, ['Home', 'Players', 'Tournaments', 'Saved', 'Inbox']],
    ['organizer', buildOrganizerUser, ['Console', 'Tournaments', 'Rankings', 'Schools']],
  ])('lists those of the %s', async (_role, buildUser, expectedNames) => {
    await renderApp({ user: buildUser() });

    expect(getTabNames()).toEqual(expectedNames);
  });

  it('selects the pressed tab', async () => {
    await renderApp({ user: buildPlayerUser() });

    await press('Rankings', 'tab');

    expect(getCurrentRoute().name).toBe('Rankings');
    expect(screen.getByRole('tab', { name: 'Rankings' })).toBeSelected();
  });
});

describe('header', () => {
  it("shows a player's score", async () => {
    await renderApp({ user: buildPlayerUser({ player: { varsity_score: 1385 } }) });

    expect(screen.getByRole('button', { name: 'Varsity Score 1,385' })).toBeOnTheScreen();
  });

  it('opens the score history from the score', async () => {
    await renderApp({ user: buildPlayerUser({ player: { varsity_score: 1385 } }) });

    await press('Varsity Score 1,385');

    expect(getCurrentRoute().name).toBe('ScoreHistory');
  });

  it("opens Schools from a recruiter's account menu, with a way back", async () => {
    await renderApp({ user: buildRecruiterUser() });

    await press('Account menu');
    await press('Schools');
    expect(getCurrentRoute().name).toBe('Schools');

    await press('Back');
    expect(getCurrentRoute().name).toBe('Home');
  });
});

describe('openScreen', () => {
  it('returns from a stack screen to a tab', async () => {
    await renderApp({ user: buildRecruiterUser(), route: 'Schools' });

    await runAction(() => openScreen('Inbox'));

    expect(getCurrentRoute().name).toBe('Inbox');
    expect(navigationRef.getRootState().routes).toHaveLength(1);
  });
});

describe('deep links', () => {
  it('opens the linked screen', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('firstpick://rankings');

    await renderApp({ user: buildPlayerUser() });

    expect(getCurrentRoute().name).toBe('Rankings');
  });

  it("ignores a link to another role's screen", async () => {
    Linking.getInitialURL.mockResolvedValueOnce('firstpick://saved');

    await renderApp({ user: buildPlayerUser() });

    expect(getCurrentRoute().name).toBe('Home');
  });
});
