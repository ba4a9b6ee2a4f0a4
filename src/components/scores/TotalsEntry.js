import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { displayName } from '../../domain/event/players.js';
import { cardOf, nextOwedTable, placeOf } from '../../domain/event/tables.js';
import { scoreProblem } from '../../domain/scoring/checks.js';
import { describeBlankSeats, isSameScore } from '../../domain/scoring/draft.js';
import { sumOf } from '../../domain/seating/lists.js';
import { BLANK, formatPoints } from '../../domain/text.js';
import { useScoreFields } from '../../hooks/useScoreFields';
import { useTotalsDraft } from '../../hooks/useTotalsDraft';
import { HAS_MOUSE } from '../../service/pointer';
import { submitTableTotals } from '../../store/actions/scoreEntry';
import { notify } from '../../store/notices';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Stamp } from '../common/Stamp';
import { Text } from '../common/Text';
import { EntryLayout } from './EntryLayout';
import { Keypad } from './Keypad';
import { ScoreHeadings } from './ScoreHeadings';
import { ScoreInput } from './ScoreInput';
import { SeatedPlayer } from './SeatedPlayer';

const FIELD_TYPES = ['points', 'mahjonggs'];

/** Totals for one table. `onSaved` is called after a successful save, or if nothing changed. */
export const TotalsEntry = ({ event, round, table, extras, onSaved }) => {
  const { rows, setInput, hasDraft, clearDraft } = useTotalsDraft(event, round, table);
  const [submitted, setSubmitted] = useState(false);
  const scores = rows.map(({ score }) => score);
  const card = cardOf(round, table);

  const fieldsByRow = rows.map(({ playerId, input }) =>
    FIELD_TYPES.map((type) => ({
      key: `${playerId}/${type}`,
      type,
      value: input[type],
      isSkipped: type === 'mahjonggs' && event.tiebreak !== 'mjHeadToHead',
      onChange: (text) => setInput(playerId, { [type]: text }),
    })),
  );

  function finishEntry() {
    clearDraft();
    onSaved();
  }

  function saveScores() {
    setSubmitted(true);
    if (scores.some(scoreProblem)) return;
    if (!card && scores.every(({ points }) => points === null)) {
      notify(`Type at least one score for table ${table}.`, { tone: 'info' });
      return;
    }
    const isUnchanged =
      !card?.partial && rows.every(({ saved, score }) => isSameScore(saved, score));
    if (isUnchanged) finishEntry();
    else submitTableTotals(event.id, { round: round.number, table, scores }, finishEntry);
  }

  const { bindInput, pressKey } = useScoreFields(fieldsByRow.flat(), saveScores);
  const nextTable = nextOwedTable(round, table);
  const blankSeats = scores
    .filter(({ points }) => points === null)
    .map(({ playerId }) => placeOf(round, playerId)?.seat);
  const isEmpty = blankSeats.length === scores.length;

  const header = (
    <Row wrap spread>
      <Stamp label={`Table ${table}`} />
      {HAS_MOUSE && (
        <Text variant="caption" tone="muted">
          Enter moves down. T goes to another table.
        </Text>
      )}
    </Row>
  );
  const summary = (
    <>
      <Text variant={HAS_MOUSE ? 'heading' : 'stamp'}>
        Total {formatPoints(isEmpty ? null : sumOf(scores, ({ points }) => points || 0))}
      </Text>
      <Text variant="caption" tone="muted">
        {isEmpty ? 'An empty field stays blank' : describeBlankSeats(event, blankSeats)}
      </Text>
    </>
  );
  const draftNotice = hasDraft && card && (
    <Notice text="These changes aren’t saved yet." action={{ label: 'Discard', run: clearDraft }} />
  );

  return (
    <EntryLayout
      header={header}
      summary={summary}
      keypad={<Keypad onKey={pressKey} />}
      button={
        <Button
          label={nextTable ? `Save and open table ${nextTable}` : 'Save'}
          onPress={saveScores}
        />
      }
      extras={
        <>
          {draftNotice}
          {extras}
        </>
      }
    >
      <ScoreHeadings />
      {rows.map(({ playerId, score }, index) => {
        const [pointsField, mahjonggsField] = fieldsByRow[index];
        const name = displayName(event, playerId);
        const error = submitted && scoreProblem(score);
        return (
          <Fragment key={playerId}>
            <Row wrap style={styles.row}>
              <SeatedPlayer event={event} round={round} playerId={playerId} />
              <Row>
                <ScoreInput
                  type="points"
                  aria-label={`Points for ${name}`}
                  placeholder={BLANK}
                  autoFocus={index === 0}
                  invalid={Boolean(error)}
                  {...bindInput(pointsField)}
                />
                <ScoreInput
                  type="mahjonggs"
                  aria-label={`Mah-jonggs for ${name}`}
                  placeholder={score.points === null ? BLANK : '0'}
                  {...bindInput(mahjonggsField)}
                />
              </Row>
            </Row>
            <FieldError error={error} />
          </Fragment>
        );
      })}
    </EntryLayout>
  );
};

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
