import { useState } from 'preact/hooks';
import { v4 as newId } from 'uuid';
import { cardProblem } from '../../src/domain/live/requests.js';
import {
  readCount,
  readPoints,
  scoreProblem,
  scoreWarnings,
} from '../../src/domain/scoring/checks.js';
import { describeBlankSeats, EMPTY_INPUT } from '../../src/domain/scoring/draft.js';
import { formatPoints } from '../../src/domain/text.js';
import { CodeForm } from '../components/CodeForm.js';
import { Notice } from '../components/Notice.js';
import { ScoreRow } from '../components/ScoreRow.js';
import { SubPage } from '../components/SubPage.js';
import { useStore } from '../hooks.js';
import { cardKey, memory, rememberCard } from '../memory.js';

const Sum = ({ live, payload }) => {
  const blank = payload.filter(({ points }) => points === null);
  const blankSeats = blank.map(({ seat }) => seat);
  const total = payload.reduce((sum, { points }) => sum + (points || 0), 0);
  if (blank.length === payload.length) return <p className="sum">An empty field stays blank.</p>;
  return (
    <p className="sum">
      <span>{describeBlankSeats(live, blankSeats)}</span>
      <b>Total {formatPoints(total)}</b>
    </p>
  );
};

const CardForm = ({ live, card }) => {
  const { drafts, me } = useStore(memory);
  const [triedId, setTriedId] = useState(null);
  const { id, typed = {} } = drafts[cardKey(card)] ?? {};
  const { round, table, seats } = card;

  const typedFor = (player) => typed[player.key] ?? EMPTY_INPUT;
  const payload = seats.map(({ seat, player }) => ({
    seat,
    player: player.key,
    points: readPoints(typedFor(player).points),
    mahjonggs: readCount(typedFor(player).mahjonggs),
  }));
  const tried = triedId === id;
  const problem = cardProblem(payload);
  const warnings = problem ? [] : scoreWarnings(payload, live);

  // The id lasts until the card is changed or received, so sending it again can't count twice.
  const keepDraft = (figures) => rememberCard('drafts', card, { id: newId(), typed: figures });

  function prepare() {
    setTriedId(id);
    const unseenWarnings = warnings.length > 0 && !tried;
    return problem || unseenWarnings ? null : { id, round, table, payload, by: me };
  }

  function noteSent() {
    rememberCard('sent', card, { id, round, table, state: 'pending' });
    keepDraft(typed);
  }

  const label = tried && warnings.length > 0 ? 'Send anyway' : 'Send to the director';
  return (
    <CodeForm action="submit" label={label} prepare={prepare} onSent={noteSent}>
      <div className="score-card">
        <div className="score-row caption" aria-hidden="true">
          <span>Player</span>
          <span>Points</span>
          <span>Mahjs</span>
        </div>
        {seats.map(({ seat, player }, index) => (
          <ScoreRow
            key={player.key}
            {...{ live, seat, player }}
            typed={typedFor(player)}
            problem={tried && scoreProblem(payload[index])}
            onChange={(figures) => keepDraft({ ...typed, [player.key]: figures })}
          />
        ))}
      </div>
      <Sum live={live} payload={payload} />
      {tried && problem && !payload.some(scoreProblem) && <Notice tone="error" text={problem} />}
      {tried && warnings.map(({ kind, text }) => <Notice key={kind} tone="warning" text={text} />)}
    </CodeForm>
  );
};

export const TableSubmit = ({ live, card }) =>
  card ? (
    <SubPage title={`Round ${card.round} · Table ${card.table}`}>
      <CardForm live={live} card={card} />
    </SubPage>
  ) : (
    <SubPage title="Table scores">
      <Notice
        title="This table isn’t taking scores"
        text="Its card may be in already. If a score needs changing, please see the director."
      />
    </SubPage>
  );
