import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Labelled } from '../../components/common/Labelled';
import { Row } from '../../components/common/Layout';
import { Chip } from '../../components/common/Pill';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { ShowMore } from '../../components/common/ShowMore';
import { formatDay } from '../../domain/dates.js';
import { DAYS_KEPT, daysLeft } from '../../domain/files/deleted.js';
import { countOf } from '../../domain/text.js';
import { deleteForGood, recoverEvent } from '../../store/actions/library';
import { useLibrary } from '../../store/library';

export const RecentlyDeletedScreen = () => {
  const entries = useLibrary((library) => library.deleted);
  const [now] = useState(Date.now);
  const renderEntry = (entry) => (
    <Card key={entry.record}>
      <Row>
        <Labelled title={entry.name} detail={`${formatDay(entry.date)} · ${entry.line}`} />
        <Chip label={`${countOf(Math.max(1, daysLeft(entry, now)), 'day')} left`} />
      </Row>
      <ButtonBar>
        <Button
          variant="danger"
          small
          label="Delete for good"
          onPress={() => deleteForGood([entry])}
        />
        <Button small label="Bring back" onPress={() => recoverEvent(entry)} />
      </ButtonBar>
    </Card>
  );
  return (
    <Screen title="Recently deleted" width="narrow">
      {entries.length > 0 ? (
        <ShowMore items={entries}>{(visible) => visible.map(renderEntry)}</ShowMore>
      ) : (
        <EmptyState
          icon={Delete02Icon}
          color="grey"
          title="Nothing here"
          text={`Deleted and overwritten events wait here for ${DAYS_KEPT} days.`}
        />
      )}
    </Screen>
  );
};
