import { daysAfter } from '../../src/domain/dates.js';
import { createPlayer } from '../../src/domain/event/create.js';
import { madeUpNames } from '../../src/domain/event/madeUpNames.js';
import { playOut } from '../../src/domain/event/practice.js';
import { finishEvent } from '../../src/domain/event/rounds.js';
import { seededRandom } from '../../src/domain/random.js';
import { DEFAULT_RULES } from '../../src/domain/scoring/rules.js';
import { createClubPlayer, createSeason } from '../../src/domain/season/create.js';
import { draftEvent } from './draftEvent.js';

/** A weekly league that about one member in seven misses each week, as a backup's contents. */
export async function playedSeason({ members = 18, sessions = 5, seed = 1, ...fields } = {}) {
  const random = seededRandom(seed);
  const clubPlayers = madeUpNames(members).map((name) => createClubPlayer({ name }));
  const season = createSeason({
    name: 'Tuesday League',
    dropLowest: 1,
    settings: { roundCount: 3, rules: DEFAULT_RULES.points },
    memberIds: clubPlayers.map(({ id }) => id),
    ...fields,
  });

  const events = [];
  for (let week = 1; week <= sessions; week += 1) {
    const draft = draftEvent({
      ...season.settings,
      name: `${season.name}, session ${week}`,
      date: daysAfter('2026-09-01', week * 7),
      kind: 'session',
      seasonId: season.id,
      seed: seed + week,
    });
    const players = clubPlayers
      .map(({ id, name }, index) => createPlayer({ name, clubPlayerId: id, number: index + 1 }))
      .map((player) => ({
        ...player,
        ...(random() < 0.85 ? { checkedIn: true } : { status: 'late' }),
      }));
    events.push(finishEvent(await playOut({ ...draft, players }, { closed: draft.roundCount })));
  }
  return { events, seasons: [{ ...season, sessionIds: events.map(({ id }) => id) }], clubPlayers };
}
