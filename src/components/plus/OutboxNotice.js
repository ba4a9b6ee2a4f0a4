import { sendWaiting, useWaitingOffline } from '../../store/plus/outbox';
import { Notice } from '../common/Notice';

/** Shown while work of these `kinds`, or of any kind, waits for a connection. */
export const OutboxNotice = ({ kinds }) =>
  useWaitingOffline(kinds) ? (
    <Notice
      tone="warning"
      title="Offline, will send"
      text="It’s saved here, and goes when you’re connected."
      action={{ label: 'Try now', run: sendWaiting }}
    />
  ) : null;
