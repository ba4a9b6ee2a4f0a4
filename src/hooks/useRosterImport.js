import { useDeferredValue, useMemo, useState } from 'react';
import { readRoster } from '../domain/files/roster.js';
import { rosterSheets } from '../domain/files/roster/file.js';
import { entriesFrom, reviewEntries } from '../domain/files/roster/review.js';
import { Refusal } from '../domain/refusal.js';
import { pickFile } from '../service/files';
import { useTask } from './useTask';

const EMPTY_SOURCE = { text: '' };

function parseSource(source, roster) {
  if (source.players) return { entries: entriesFrom(source.players, roster) };
  try {
    return readRoster(source.text, source.columns);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { entries: [], error: error.message };
  }
}

/**
 * State for importing players into `roster`. `source` is `{ text, columns }` for pasted text, plus
 * `name` and `sheets` for a file, or `{ name, players }` for an earlier event.
 */
export function useRosterImport(roster) {
  const [source, setSource] = useState(EMPTY_SOURCE);
  // Keyed by parsed name and occurrence, so an edit survives changes to other lines of the text.
  const [edits, setEdits] = useState({});
  const parsedSource = useDeferredValue(source);
  const { entries, table, error } = useMemo(
    () => parseSource(parsedSource, roster),
    [parsedSource, roster],
  );

  const rows = useMemo(() => {
    const occurrences = new Map();
    const keys = entries.map(({ name }) => {
      occurrences.set(name, (occurrences.get(name) ?? 0) + 1);
      return `${occurrences.get(name)}/${name}`;
    });
    const edited = entries.map((entry, index) =>
      edits[keys[index]] ? { ...entry, ...edits[keys[index]] } : entry,
    );
    return reviewEntries(edited, roster).map((row) => ({ ...row, key: keys[row.index] }));
  }, [entries, edits, roster]);

  const [openFile, isOpeningFile] = useTask(async () => {
    const picked = await pickFile();
    if (!picked) return;
    const sheets = await rosterSheets(picked);
    setSource({ name: picked.name, sheets, text: sheets[0]?.text ?? '' });
  });

  return {
    source,
    setSource,
    rows,
    table,
    error,
    openFile,
    isOpeningFile,
    isParsing: parsedSource !== source,
    clearSource: () => setSource(EMPTY_SOURCE),
    editRow: ({ key }, fields) => setEdits({ ...edits, [key]: { ...edits[key], ...fields } }),
  };
}
