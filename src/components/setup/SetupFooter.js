import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { ButtonBar } from '../common/Screen';

/** Repeats the first error above the submit button, because its field may be scrolled out of view. */
export const SetupFooter = ({ form, label }) => (
  <>
    <FieldError error={Object.values(form.errors).find(Boolean)} />
    <ButtonBar>
      <Button label={label} busy={form.isSaving} onPress={form.submitForm} />
    </ButtonBar>
  </>
);
