import InboxDownloadIcon from '@hugeicons/core-free-icons/InboxDownloadIcon';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Grid } from '../../components/common/Layout';
import { ButtonBar, Screen } from '../../components/common/Screen';
import { ShowMore } from '../../components/common/ShowMore';
import { RejectSheet } from '../../components/live/RejectSheet';
import { SubmissionCard } from '../../components/live/SubmissionCard';
import { OutboxNotice } from '../../components/plus/OutboxNotice';
import { reviewSubmissions } from '../../domain/live/approvals.js';
import { useLiveLink } from '../../hooks/useLiveLink';
import { approveSubmissions } from '../../store/live/approvals';
import { useLinks } from '../../store/live/links';
import { LIVE_JOBS } from '../../store/live/sending';

export const ApprovalsScreen = ({ event }) => {
  const isLive = Boolean(useLiveLink(event.id));
  const submissions = useLinks(({ byEvent }) => byEvent[event.id]?.submissions);
  const [rejecting, setRejecting] = useState(null);
  const reviews = isLive ? reviewSubmissions(event, submissions) : [];
  const clearSubmissions = reviews.filter(({ clear }) => clear).map(({ submission }) => submission);
  const footer = clearSubmissions.length > 1 && (
    <ButtonBar>
      <Button
        label={`Approve ${clearSubmissions.length} with no warning`}
        onPress={() => approveSubmissions(event.id, clearSubmissions)}
      />
    </ButtonBar>
  );
  const emptyText = isLive
    ? 'Scores that tables send from their phones wait here for you.'
    : 'Switch the live link on, and tables can send their scores from their phones.';
  return (
    <Screen title="Approvals" footer={footer}>
      <OutboxNotice kinds={Object.values(LIVE_JOBS)} />
      {reviews.length === 0 && (
        <EmptyState
          icon={InboxDownloadIcon}
          color="amber"
          title="No cards waiting"
          text={emptyText}
        />
      )}
      <ShowMore items={reviews} initialCount={12}>
        {(visible) => (
          <Grid minWidth={330}>
            {visible.map((review) => (
              <SubmissionCard
                key={review.submission.id}
                event={event}
                review={review}
                onReject={setRejecting}
              />
            ))}
          </Grid>
        )}
      </ShowMore>
      {rejecting && (
        <RejectSheet eventId={event.id} submission={rejecting} onClose={() => setRejecting(null)} />
      )}
    </Screen>
  );
};
