import { reasonFor } from '../../store/notices';
import { Notice } from '../common/Notice';

/** Shows the error from `useRequest`. `hasCache` is true when a stored copy is displayed instead. */
export const RequestNotice = ({ request: { error, retry }, hasCache }) =>
  error ? (
    <Notice
      tone="warning"
      title={hasCache ? 'Showing the last copy' : undefined}
      text={reasonFor(error)}
      action={{ label: 'Try again', run: retry }}
    />
  ) : null;
