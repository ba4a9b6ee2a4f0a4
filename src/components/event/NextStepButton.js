import { getNextStep } from '../../domain/event/nextStep.js';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useTask } from '../../hooks/useTask';
import { startClock } from '../../store/actions/clock';
import { closeRound } from '../../store/actions/rounds';
import { seatNextRound } from '../../store/actions/seating';
import { Button } from '../common/Button';

export const NextStepButton = ({ event }) => {
  const go = useEventNavigation(event.id);
  const { kind, label, round, table } = getNextStep(event);
  const handlers = {
    addPlayers: () => go.to(event.players.length === 0 ? 'AddPlayers' : 'Roster'),
    async seatRound() {
      if (await seatNextRound(event.id)) go.to('Rounds', { round });
    },
    startClock: () => startClock(event.id, round),
    enterScores: () => go.to('ScoreEntry', { round, table }),
    closeRound: () => closeRound(event.id, round),
    finish: () => go.to('Results'),
    printCertificates: () => go.to('PrintPreview', { kind: 'certificates' }),
  };
  const [runStep, isBusy] = useTask(handlers[kind]);
  return <Button label={label} busy={isBusy} onPress={runStep} />;
};
