import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import File01Icon from '@hugeicons/core-free-icons/File01Icon';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { countOf } from '../../domain/text.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRosterImport } from '../../hooks/useRosterImport';
import { useTask } from '../../hooks/useTask';
import { HAS_MOUSE } from '../../service/pointer';
import { openEvent } from '../../store/events';
import { useLibrary } from '../../store/library';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Grid } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Options } from '../common/Options';
import { ButtonBar, Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { EventPickerSheet } from '../events/EventPickerSheet';
import { ImportColumns } from './ImportColumns';
import { ImportPreview } from './ImportPreview';

/** Full-screen import into `roster` (`{ id, players }`). `noun` is 'player' or 'member'. */
export const RosterImport = ({ roster, noun, onAdd }) => {
  const navigation = useNavigation();
  const {
    source,
    setSource,
    clearSource,
    rows,
    table,
    error,
    editRow,
    openFile,
    isOpeningFile,
    isParsing,
  } = useRosterImport(roster);
  const [isPickingEvent, setPickingEvent] = useState(false);
  const otherEvents = Object.values(useLibrary((library) => library.summaries)).filter(
    ({ id, playerCount, practice }) => id !== roster.id && playerCount > 0 && !practice,
  );
  const leaveUnguarded = useLeaveGuard(rows.length > 0);
  const selected = rows.filter(({ ticked }) => ticked);

  const [importEvent] = useTask(async (eventId) => {
    const { name, players } = await openEvent(eventId);
    setSource({ name, players });
  });

  const invalidRow = selected.find(({ invalid }) => invalid);
  const [addSelected, isAdding] = useTask(async () => {
    if (await onAdd(selected.map(({ player }) => player))) leaveUnguarded(navigation.goBack);
  });

  const footer = (
    <>
      <FieldError error={invalidRow && 'Mend or untick the lines marked in red.'} />
      <ButtonBar>
        <Button
          label={`Add ${selected.length > 0 ? countOf(selected.length, noun) : `${noun}s`}`}
          disabled={isParsing || selected.length === 0 || Boolean(invalidRow)}
          busy={isAdding}
          onPress={addSelected}
        />
      </ButtonBar>
    </>
  );

  return (
    <Screen title={`Add ${noun}s`} width="narrow" footer={footer}>
      {source.name ? (
        <>
          <Notice title={source.name} action={{ label: 'Start again', run: clearSource }} />
          {!isParsing && rows.length === 0 && (
            <Notice tone="error" text={error ?? 'No names were found in this file.'} />
          )}
        </>
      ) : (
        <>
          <TextField
            label="Names, one on each line"
            placeholder="Type or paste from an email or a spreadsheet"
            multiline
            autoFocus={HAS_MOUSE}
            autoCapitalize="words"
            textStyle={styles.names}
            value={source.text}
            error={error}
            onChangeText={(text) => setSource({ text })}
          />
          <Grid minWidth={150} most={otherEvents.length > 0 ? 2 : 1} gap="sm">
            <Button
              variant="outline"
              small
              icon={File01Icon}
              label="Open a file"
              busy={isOpeningFile}
              onPress={openFile}
            />
            {otherEvents.length > 0 && (
              <Button
                variant="outline"
                small
                icon={Calendar03Icon}
                label="Earlier event"
                onPress={() => setPickingEvent(true)}
              />
            )}
          </Grid>
          {rows.length === 0 && (
            <Text variant="caption" tone="muted">
              Excel, CSV and text files all work. Only names and club IDs are kept.
            </Text>
          )}
        </>
      )}
      {source.sheets?.length > 1 && (
        <Options
          label="Sheet"
          minWidth={110}
          options={source.sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={source.sheetIndex ?? 0}
          onChange={(sheetIndex) =>
            setSource({
              ...source,
              sheetIndex,
              text: source.sheets[sheetIndex].text,
              columns: undefined,
            })
          }
        />
      )}
      {table && (
        <ImportColumns table={table} onChange={(columns) => setSource({ ...source, columns })} />
      )}
      <ImportPreview rows={rows} unusedLines={table?.unusedLines} onEdit={editRow} />
      {isPickingEvent && (
        <EventPickerSheet
          title="Take the players of"
          summaries={otherEvents}
          onPick={importEvent}
          onClose={() => setPickingEvent(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ names: { height: 170 } });
