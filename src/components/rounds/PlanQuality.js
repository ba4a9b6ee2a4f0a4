import { memo } from 'react';
import { firstUnstarted } from '../../domain/changes/lineup.js';
import { isPlanned, pendingRounds } from '../../domain/changes/plan.js';
import { activePlayers } from '../../domain/event/players.js';
import { roomLayout } from '../../domain/seating/layout.js';
import { describeQuality, planQuality } from '../../domain/seating/quality.js';
import { Notice } from '../common/Notice';
import { PlanComparison } from './PlanComparison';

/** True before play starts, when a fixed rotation has repeats or uneven three-handed tables. */
export function shouldOfferVariety(event) {
  const canSwitch =
    event.rotation === 'fixed' && firstUnstarted(event) === 1 && pendingRounds(event).length > 0;
  if (!canSwitch || !isPlanned(event)) return false;
  return describeQuality(event).tone === 'warning' && !planQuality(event).fellBackToVariety;
}

export const VarietyOffer = ({ event }) => (
  <PlanComparison
    event={event}
    rotation="variety"
    titles={['Fixed rotation', 'Variety']}
    adoptLabel="Switch to variety"
  />
);

export const PlanQuality = memo(function PlanQuality({ event }) {
  if (shouldOfferVariety(event)) return <VarietyOffer event={event} />;
  const { tone, headline, notes } = describeQuality(event);
  const { reason } = roomLayout(activePlayers(event).length, event.oddMode);
  const noticeTone = tone === 'warning' && notes.length === 0 ? 'info' : tone;
  return (
    <Notice
      tone={noticeTone}
      title={headline}
      text={[reason, ...notes].filter(Boolean).join(' ')}
    />
  );
});
