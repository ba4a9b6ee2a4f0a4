import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { placeOf, tablesOf } from '../../domain/event/tables.js';
import { enteredScores } from '../../domain/scoring/card.js';
import { readPoints, scoreProblem } from '../../domain/scoring/checks.js';
import { EMPTY_INPUT, parseScoreInput } from '../../domain/scoring/draft.js';
import { sumOf } from '../../domain/seating/lists.js';
import { BLANK, countOf, formatPoints } from '../../domain/text.js';
import { useScoreFields } from '../../hooks/useScoreFields';
import { submitPlayerScore } from '../../store/actions/scoreEntry';
import { setDraft, useDraft } from '../../store/drafts';
import { Button } from '../common/Button';
import { Field, FieldError } from '../common/Field';
import { Row } from '../common/Layout';
import { Chip } from '../common/Pill';
import { Stamp } from '../common/Stamp';
import { Text } from '../common/Text';
import { EntryLayout } from './EntryLayout';
import { Keypad } from './Keypad';
import { ScoreInput } from './ScoreInput';
import { SeatedPlayer } from './SeatedPlayer';

const EMPTY_FORM = { number: '', ...EMPTY_INPUT };

function getPlayerError(round, player, numberText) {
  if (!numberText) return 'Type the player’s number.';
  if (!player) return `Nobody has number ${numberText}.`;
  return placeOf(round, player.id)?.table
    ? null
    : `${player.name} isn’t at a table in round ${round.number}.`;
}

/** Entry for per-player cards: player number, points, then mah-jonggs. */
export const PlayerEntry = ({ event, round, extras }) => {
  const location = { eventId: event.id, round: round.number, table: null };
  const inputs = useDraft(location)?.inputs ?? EMPTY_FORM;
  const [error, setError] = useState(null);
  const player = event.players.find(({ number }) => number === readPoints(inputs.number));
  const playerError = getPlayerError(round, player, inputs.number.trim());
  const entered = enteredScores(round, event.rules);
  const savedScore = player && entered.get(player.id);

  function setInput(type, text) {
    const updated = { ...inputs, [type]: text };
    setError(null);
    setDraft(location, Object.values(updated).some(Boolean) ? { inputs: updated } : null);
  }

  const fields = Object.keys(EMPTY_FORM).map((type) => ({
    key: type,
    type,
    value: inputs[type],
    isSkipped: type === 'mahjonggs' && event.tiebreak !== 'mjHeadToHead',
    onChange: (text) => setInput(type, text),
  }));

  async function saveScore(focusField) {
    const score = parseScoreInput(player?.id, inputs);
    const isMissingPoints = score.points === null && !savedScore;
    const message =
      playerError ?? scoreProblem(score) ?? (isMissingPoints ? 'Type the points.' : null);
    setError(message);
    if (message) return focusField(playerError ? 'number' : 'points');
    if (!(await submitPlayerScore(event.id, round.number, score))) return;
    setDraft(location, null);
    focusField('number');
  }

  const { bindInput, pressKey, submitFields } = useScoreFields(fields, saveScore);
  const [numberField, pointsField, mahjonggsField] = fields;
  const seatedCount = sumOf(tablesOf(round), ({ seats }) => seats.length);
  return (
    <EntryLayout
      header={
        <Text variant="caption" tone="muted">
          Type the player’s number, Enter, the score, Enter.
        </Text>
      }
      summary={
        <Text variant="stamp">
          {entered.size} of {countOf(seatedCount, 'card')} in
        </Text>
      }
      keypad={<Keypad onKey={pressKey} />}
      button={<Button label="Save card" onPress={submitFields} />}
      extras={extras}
    >
      <Row wrap>
        <Field label="Player number" style={styles.numberField}>
          <ScoreInput
            type="number"
            aria-label="Player number"
            autoFocus
            {...bindInput(numberField)}
          />
        </Field>
        <Field label="Points">
          <ScoreInput
            type="points"
            aria-label="Points"
            placeholder={BLANK}
            {...bindInput(pointsField)}
          />
        </Field>
        <Field label="Mahjs">
          <ScoreInput
            type="mahjonggs"
            aria-label="Mah-jonggs"
            placeholder="0"
            {...bindInput(mahjonggsField)}
          />
        </Field>
      </Row>
      <FieldError error={error} />
      {!playerError && (
        <Row wrap role="status">
          <SeatedPlayer event={event} round={round} playerId={player.id} />
          {savedScore && (
            <Chip tone="warning" label={`Already has ${formatPoints(savedScore.points)}`} />
          )}
          <Stamp label={`Table ${placeOf(round, player.id).table}`} />
        </Row>
      )}
    </EntryLayout>
  );
};

const styles = StyleSheet.create({ numberField: { flexGrow: 1 } });
