import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import { useRef, useState } from 'react';
import { namesakesOf, playerErrors } from '../../domain/changes/roster.js';
import { suggestClubPlayers } from '../../domain/season/clubPlayers.js';
import { tidy } from '../../domain/text.js';
import { useForm } from '../../hooks/useForm';
import { useClub } from '../../store/club';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { Icon } from '../common/Icon';
import { ListGroup, ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PlayerFields } from './PlayerFields';

const MAX_SUGGESTIONS = 3;

/** Stays open after each add. `roster` is `{ players }`, and `onAdd(entries)` resolves truthy on success. */
export const AddPlayerSheet = ({ title, roster, onAdd, onImport, onClose }) => {
  const nameInput = useRef(null);
  const form = useForm({ name: '', clubId: '' }, playerErrors);
  const [lastAddedName, setLastAddedName] = useState(null);
  const clubPlayers = useClub((club) => club.clubPlayers);
  const suggestions = roster.practice
    ? []
    : suggestClubPlayers(clubPlayers, roster, form.values.name).slice(0, MAX_SUGGESTIONS);
  const [namesake] = namesakesOf(roster, form.values.name);

  async function addEntry(entry) {
    if (!(await onAdd([entry]))) return;
    setLastAddedName(tidy(entry.name));
    form.resetForm();
    nameInput.current?.focus();
  }

  const submitForm = () => form.checkValidity() && addEntry(form.values);
  const footer = (
    <>
      <Button label="Add" onPress={submitForm} />
      {!form.isDirty && (
        <Button variant="plain" small label="Paste a list or open a file" onPress={onImport} />
      )}
    </>
  );

  return (
    <FormSheet title={title} isDirty={form.isDirty} onClose={onClose} footer={footer}>
      {lastAddedName && <Notice tone="good" title={`${lastAddedName} added`} />}
      <PlayerFields form={form} nameRef={nameInput} onSubmit={submitForm}>
        {namesake && (
          <Notice
            tone="warning"
            text={`There is already a ${namesake.name}. If you add another, their numbers tell them apart.`}
          />
        )}
        {suggestions.length > 0 && (
          <ListGroup>
            {suggestions.map(({ id, name, clubId }) => (
              <ListRow
                key={id}
                title={name}
                detail={clubId ? `Club ID ${clubId}` : 'Has played before'}
                after={<Icon icon={PlusSignIcon} tone="green" />}
                onPress={() => addEntry({ name, clubId, clubPlayerId: id })}
              />
            ))}
          </ListGroup>
        )}
      </PlayerFields>
    </FormSheet>
  );
};
