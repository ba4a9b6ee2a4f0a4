export const ApprovalsBadge = () => null;
