import { useMemo } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { LongList } from '../../components/common/LongList';
import { Screen } from '../../components/common/Screen';
import { lookOf } from '../../components/event/sections';
import { HistoryEntry } from '../../components/scores/HistoryEntry';
import { useUndoAction } from '../../hooks/useUndoAction';
import { useOpenEvents } from '../../store/events';

export const HistoryScreen = ({ event }) => {
  const pages = useOpenEvents((opened) => opened[event.id]?.history);
  const entries = useMemo(() => (pages ?? []).flat().reverse(), [pages]);
  return (
    <Screen title="History" width="narrow" scroll={false} actions={[useUndoAction(event.id)]}>
      {entries.length > 0 ? (
        <LongList
          data={entries}
          extraData={event}
          renderItem={({ item }) => <HistoryEntry event={event} entry={item} />}
        />
      ) : (
        <EmptyState
          {...lookOf('History')}
          title="No changes yet"
          text="Every change to the roster, seats and scores is listed here, with a way to bring old scores back."
        />
      )}
    </Screen>
  );
};
