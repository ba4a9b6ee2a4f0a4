import HourglassIcon from '@hugeicons/core-free-icons/HourglassIcon';
import { useEffect } from 'preact/hooks';
import { useStore } from '../hooks.js';
import { cardKey, memory, rememberCard } from '../memory.js';
import { watchSubmission } from '../server.js';
import { Notice } from './Notice.js';

const OUTCOMES = {
  pending: { icon: HourglassIcon, title: 'Waiting for the director' },
  approved: { tone: 'good', title: 'Approved' },
  rejected: { tone: 'error', title: 'Not approved' },
};

const Outcome = ({ id, round, table, state, reason }) => {
  useEffect(
    () =>
      watchSubmission(id, (now) =>
        rememberCard('sent', now, { id, round, table, state: now.state, reason: now.reason }),
      ),
    [id, round, table],
  );
  const text = `Round ${round}, table ${table}${reason ? `: ${reason}` : ''}`;
  return <Notice {...OUTCOMES[state]} text={text} />;
};

function invitation(live, card, sent) {
  const which = card.round === live.round ? 'table' : `round ${card.round}`;
  if (sent?.state === 'rejected') return [`Submit ${which} scores again`, 'outline'];
  if (sent || !card.owed) return [`Correct ${which} scores`, 'plain'];
  return [`Submit ${which} scores`, card.round === live.round ? 'solid' : 'outline'];
}

/** What became of the cards sent from this phone, and the way to send those of `tables`. */
export const MyCards = ({ live, tables }) => {
  const { sent } = useStore(memory);
  const isNews = (card) =>
    card.round >= live.round - (card.state === 'approved' ? 0 : 1) ||
    tables.some((open) => cardKey(open) === cardKey(card));
  if (live.state === 'finished') return null;
  return (
    <>
      {Object.values(sent)
        .filter(isNews)
        .map((card) => (
          <Outcome key={card.id} {...card} />
        ))}
      {tables.map((card) => {
        const [label, look] = invitation(live, card, sent[cardKey(card)]);
        return (
          <a key={card.round} className={`button ${look}`} href={`#submit/${cardKey(card)}`}>
            {label}
          </a>
        );
      })}
    </>
  );
};
