import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { tableOf, tablesOf } from '../../domain/event/tables.js';
import { readPoints } from '../../domain/scoring/checks.js';
import { useTextScale } from '../../hooks/useLayout';
import { addShortcut } from '../../service/shortcuts';
import { notify } from '../../store/notices';
import { Input } from '../common/TextField';

/** A field that opens a table by number. The T and / keys focus it. */
export const TableJump = ({ round, onSelect }) => {
  const input = useRef(null);
  const [text, setText] = useState('');
  useFocusEffect(useCallback(() => addShortcut(['t', 'T', '/'], () => input.current.focus()), []));

  function openTable() {
    const table = readPoints(text);
    setText('');
    if (tableOf(round, table)) onSelect(table);
    else notify(`Type a table number from 1 to ${tablesOf(round).length}.`, { tone: 'info' });
  }

  return (
    <Input
      ref={input}
      aria-label="Go to table"
      placeholder="Go to table"
      inputMode="numeric"
      blurOnSubmit={false}
      value={text}
      onChangeText={setText}
      onSubmitEditing={openTable}
      style={{ width: 116 * useTextScale() }}
    />
  );
};
