import { ApprovalsBadge } from '../live/ApprovalsBadge';

export const EventStatus = ({ eventId }) => <ApprovalsBadge eventId={eventId} />;
