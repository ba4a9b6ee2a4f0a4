import { StyleSheet } from 'react-native';
import { LIMITS } from '../../domain/limits.js';
import { countOf, formatCount, listOf } from '../../domain/text.js';
import { Checkbox } from '../common/Checkbox';
import { Field } from '../common/Field';
import { Grid, Row, Stack } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { ShowMore } from '../common/ShowMore';
import { Input, TextField } from '../common/TextField';

const MAX_UNUSED_LINES = 5;

const needsReview = ({ invalid, remark, entry }) => invalid || remark || entry.isReviewed;

const ReviewRow = ({ row, onEdit }) => {
  const editEntry = (fields) => onEdit(row, { ...fields, isReviewed: true });
  const { entry, errors, ticked } = row;
  return (
    <Row gap="xs" style={styles.reviewRow}>
      <Checkbox
        name={`Add ${entry.name}`}
        value={ticked}
        onChange={(value) => editEntry({ ticked: value })}
      />
      <Stack gap="sm" grow>
        <Field hint={row.remark} error={ticked && errors.name}>
          <Input
            aria-label={`Name on line ${row.index + 1}`}
            value={entry.name}
            invalid={ticked && Boolean(errors.name)}
            onChangeText={(name) => editEntry({ name })}
          />
        </Field>
        {entry.clubId !== null && (
          <TextField
            label="Club ID"
            value={entry.clubId}
            error={ticked && errors.clubId}
            onChangeText={(clubId) => editEntry({ clubId })}
          />
        )}
      </Stack>
    </Row>
  );
};

export const ImportPreview = ({ rows, unusedLines = [], onEdit }) => {
  const flagged = rows.filter(needsReview);
  const ready = rows.filter((row) => !needsReview(row));
  const quotedLines = unusedLines.map((line) => `“${line.slice(0, LIMITS.titleLength)}”`);
  const renderReadyRow = (row) => (
    <Checkbox
      key={row.key}
      label={row.player.name}
      hint={row.player.clubId}
      value={row.ticked}
      onChange={(ticked) => onEdit(row, { ticked })}
    />
  );
  return (
    <>
      {flagged.length > 0 && (
        <Section title={`${flagged.length} to check`}>
          <ShowMore items={flagged} initialCount={20}>
            {(visible) =>
              visible.map((row) => <ReviewRow key={row.key} row={row} onEdit={onEdit} />)
            }
          </ShowMore>
        </Section>
      )}
      {unusedLines.length > 0 && (
        <Notice
          title={`${countOf(unusedLines.length, 'line')} with no player`}
          text={listOf(quotedLines, MAX_UNUSED_LINES)}
        />
      )}
      {ready.length > 0 && (
        <Section title={`${formatCount(ready.length)} ready to add`}>
          <ShowMore items={ready} initialCount={48}>
            {(visible) => (
              <Grid minWidth={200} gap="xs">
                {visible.map(renderReadyRow)}
              </Grid>
            )}
          </ShowMore>
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({ reviewRow: { alignItems: 'flex-start' } });
