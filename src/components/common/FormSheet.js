import { confirmDiscard } from '../../store/notices';
import { Sheet } from './Sheet';

/** A Sheet that asks for confirmation before closing while `isDirty` is true. */
export const FormSheet = ({ isDirty, onClose, ...props }) => {
  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return <Sheet onClose={requestClose} {...props} />;
};
