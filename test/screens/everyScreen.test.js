import { act, screen } from '@testing-library/react-native';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { entitlementAt } from '../../src/domain/plus/entitlement.js';
import { rateResults } from '../../src/domain/plus/ratings.js';
import { ROUTES } from '../../src/navigation/routes';
import { SIGNED_OUT, useAccount } from '../../src/store/plus/account.js';
import { goTo, openApp } from '../support/phoneApp.js';
import { createLadderResult, createLeague } from '../support/scoredEvent.js';

const SERVICES = { billing: null, firebase: {} };

// Every request fails, so the Plus screens render their stored copies.
jest.mock('../../src/api', () => {
  const { Unreachable } = jest.requireActual('../../src/domain/plus/unreachable');
  return { connect: () => Promise.reject(new Unreachable()) };
});

// Text that only the loaded screen shows, keyed by route name.
const EXPECTED_TEXT = {
  Events: 'Your events',
  NewEvent: 'Create event',
  EventSetup: 'Rule set',
  Overview: 'Score cards',
  Roster: 'Check in everyone',
  AddPlayers: 'Open a file',
  Rounds: 'Swap seats',
  ScoreEntry: 'Blank',
  History: 'No changes yet',
  Standings: 'Rank',
  PlayerCard: 'Add a penalty or bonus',
  Results: 'As it stands',
  BoardControls: 'What to show',
  Board: /Waiting for cards/,
  Messages: 'Ready to post',
  Seasons: 'New season',
  NewSeason: 'Create season',
  ClubPlayers: 'Bev',
  Season: 'Led by Ann',
  SeasonSetup: 'Drop lowest',
  AddMembers: 'Open a file',
  SeasonPlayer: 'Average',
  PrintCentre: 'The event kit',
  PrintPreview: 'Page 1 of 1',
  Export: 'Scores CSV',
  Restore: 'Choose a backup file',
  RecentlyDeleted: 'Nothing here',
  Plus: 'Plus is on',
  Ladder: 'Showing the last copy',
  LadderEvents: 'On the ladder',
  LadderPlayer: 'Rating by event',
  CloudBackups: 'No backups yet',
  LiveShare: 'The live link is off',
  Approvals: 'No cards waiting',
  Settings: 'Back up everything',
  Help: 'The night before',
  Privacy: 'The live link',
  Licences: 'MIT',
};

afterEach(() => act(() => useAccount.setState(SIGNED_OUT)));

test.each(ROUTES.map(({ name, tab }) => [name, Boolean(tab)]))(
  '%s renders',
  async (name, isTab) => {
    const table = { Ann: 50, Bev: 10, Cy: 0 };
    const league = createLeague([table]);
    const event = await playedEvent({ closed: 1, owed: [2] });
    await openApp({ ...league, events: [...league.events, event] }, SERVICES);
    act(() =>
      useAccount.setState({
        user: { uid: 'director', email: 'director@example.com' },
        entitlement: entitlementAt({ plan: 'yearly', expiresAt: Date.now() + 1e9 }, Date.now()),
        ladder: rateResults([createLadderResult(table)]),
        snapshots: [],
      }),
    );

    const params = {
      eventId: event.id,
      playerId: event.players[0].id,
      seasonId: name === 'NewSeason' ? undefined : league.seasons[0].id,
      clubPlayerId: 'Ann',
      kind: 'rulesSheet',
    };
    await (isTab ? goTo('Home', { screen: name }) : goTo(name, params));
    expect(await screen.findByText(EXPECTED_TEXT[name])).toBeOnTheScreen();
  },
);
