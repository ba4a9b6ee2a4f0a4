import { draftEvent } from '../../dev/samples/draftEvent.js';
import { playedEvent } from '../../dev/samples/playedEvent.js';
import { applySettings, describeSettingsImpact } from '../../src/domain/event/editSettings.js';
import { getNextStep } from '../../src/domain/event/nextStep.js';
import { DEFAULT_RULES } from '../../src/domain/scoring/rules.js';
import { seatUpcomingRound } from '../support/eventSteps.js';

const editEvent = (event, fields) => applySettings(event, { ...event, ...fields });

describe('getNextStep', () => {
  test.each([
    ['Add players', () => draftEvent({ players: 2 })],
    ['Seat round 1', () => draftEvent()],
    ['Start the clock', () => seatUpcomingRound(draftEvent())],
    ['Enter scores for table 3', () => playedEvent({ closed: 0, owed: [3] })],
    ['Close round 1', () => playedEvent({ closed: 0, owed: [] })],
    ['Seat round 2', () => playedEvent({ closed: 1 })],
    ['Finish the event', () => playedEvent()],
    ['Print certificates', () => playedEvent({ finished: true })],
  ])('returns "%s"', async (expected, createFixture) => {
    expect(getNextStep(await createFixture()).label).toBe(expected);
  });
});

describe('applySettings', () => {
  test('rejects a roundCount below the seated rounds', async () => {
    const event = await playedEvent({ closed: 3 });
    expect(() => editEvent(event, { roundCount: 2 })).toThrow('Round 3 is already seated');
  });

  test('a new rotation clears only the pending rounds', async () => {
    const { rounds } = editEvent(await playedEvent({ closed: 1 }), { rotation: 'fixed' });
    expect(rounds.map(({ seats }) => seats.length)).toEqual([16, 0, 0, 0]);
  });

  test('a new name keeps the plan', async () => {
    const event = await playedEvent({ closed: 1 });
    expect(editEvent(event, { name: 'Renamed' }).rounds).toEqual(event.rounds);
  });
});

test('a rule change reports how many hands are rescored', async () => {
  const event = await playedEvent({ closed: 1, scoreMode: 'hands' });
  expect(describeSettingsImpact(event, { ...event, rules: DEFAULT_RULES.points })).toEqual([
    expect.stringMatching(/^16 hands/),
  ]);
});
