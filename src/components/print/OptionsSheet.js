import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

/** Choices that take effect as they are made, so there is nothing to save. */
export const OptionsSheet = ({ onClose, children }) => (
  <Sheet title="Print options" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
    {children}
  </Sheet>
);
