import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import { useTask } from '../../hooks/useTask';
import { PDF_ACTION } from '../../service/printing/printer';
import { printDocument } from '../../store/actions/printing';
import { notify } from '../../store/notices';
import { Button } from '../common/Button';
import { ButtonBar } from '../common/Screen';

export const PrintButtons = ({ eventId, kind, choices, ready }) => {
  const [print, printing] = useTask(() => printDocument(eventId, kind, choices));
  const [makePdf, makingPdf] = useTask(() => {
    if (PDF_ACTION.hint) notify(PDF_ACTION.hint, { tone: 'info' });
    return printDocument(eventId, kind, { ...choices, asPdf: true });
  });
  const disabled = !ready || printing || makingPdf;
  return (
    <ButtonBar>
      <Button
        variant="outline"
        label={PDF_ACTION.label}
        busy={makingPdf}
        disabled={disabled}
        onPress={makePdf}
      />
      <Button
        icon={PrinterIcon}
        label="Print"
        busy={printing}
        disabled={disabled}
        onPress={print}
      />
    </ButtonBar>
  );
};
