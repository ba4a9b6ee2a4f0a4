import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Checkbox } from '../../components/common/Checkbox';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { ShowMore } from '../../components/common/ShowMore';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { EventPickerSheet } from '../../components/events/EventPickerSheet';
import { PLUS_FEATURES } from '../../components/plus/features';
import { OutboxNotice } from '../../components/plus/OutboxNotice';
import { RequestNotice } from '../../components/plus/RequestNotice';
import { SnapshotCard } from '../../components/plus/SnapshotCard';
import { formatInstant } from '../../domain/dates.js';
import { SNAPSHOT_LIMIT_TEXT, sortNewestFirst } from '../../domain/plus/snapshots.js';
import { useRequest } from '../../hooks/useRequest';
import { useLibrary } from '../../store/library';
import { useAccount } from '../../store/plus/account';
import {
  BACKUP_JOB,
  backUpToCloud,
  refreshSnapshots,
  setBackUpEachRound,
} from '../../store/plus/cloudBackups';
import { useJobs } from '../../store/plus/outbox';

export const CloudBackupsScreen = () => {
  const { entitlement, snapshots, backUpEachRound } = useAccount();
  const summaries = Object.values(useLibrary((library) => library.summaries));
  const request = useRequest(refreshSnapshots);
  const jobs = useJobs(BACKUP_JOB);
  const [isPicking, setPicking] = useState(false);
  const startBackup = () =>
    summaries.length === 1 ? backUpToCloud(summaries[0].id) : setPicking(true);

  const footer = entitlement.active && (
    <ButtonBar>
      <Button
        icon={CloudUploadIcon}
        label="Back up now"
        disabled={summaries.length === 0}
        onPress={startBackup}
      />
    </ButtonBar>
  );
  return (
    <Screen title="Cloud Backups" width="narrow" footer={footer}>
      {entitlement.active ? (
        <Checkbox
          label="Back up after each closed round"
          hint="Sends the event without being asked."
          value={backUpEachRound}
          onChange={setBackUpEachRound}
        />
      ) : (
        <Notice
          tone="warning"
          title={`Restore by ${formatInstant(entitlement.restorableUntil, 'MMMM d, yyyy, h:mm a')}`}
          text="Your subscription has ended, so these backups are removed after that. Renewing keeps them."
        />
      )}
      <OutboxNotice kinds={[BACKUP_JOB]} />
      <RequestNotice request={request} hasCache={snapshots?.length > 0} />
      {jobs.map(({ id, data }) => (
        <Notice key={id} text={`Backing up “${data.name}”…`} />
      ))}
      {!snapshots && !request.error && <Skeleton rows={2} height={130} />}
      {snapshots?.length === 0 && (
        <EmptyState
          {...PLUS_FEATURES.backups.iconProps}
          title="No backups yet"
          text={PLUS_FEATURES.backups.text}
        />
      )}
      <ShowMore items={sortNewestFirst(snapshots ?? [])}>
        {(visible) =>
          visible.map((snapshot) => <SnapshotCard key={snapshot.id} snapshot={snapshot} />)
        }
      </ShowMore>
      <Text variant="caption" tone="muted">
        {SNAPSHOT_LIMIT_TEXT}
      </Text>
      {isPicking && (
        <EventPickerSheet
          title="Back up which event?"
          summaries={summaries}
          onPick={backUpToCloud}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};
