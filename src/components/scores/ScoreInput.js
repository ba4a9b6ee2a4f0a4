import { isNegativeInput } from '../../domain/scoring/draft.js';
import { useTextScale } from '../../hooks/useLayout';
import { HAS_MOUSE } from '../../service/pointer';
import { themedStyles, type } from '../../theme';
import { Input } from '../common/TextField';

const WIDTHS = { points: 96, mahjonggs: 54, number: 96 };
const MAX_WIDTH_SCALE = 1.6;

export const useScoreInputWidth = (fieldType) =>
  WIDTHS[fieldType] * Math.min(useTextScale(), MAX_WIDTH_SCALE);

// react-native-web applies selectTextOnFocus in a timeout, which can swallow a fast typist's first digit.
const selectText = ({ target }) => target.select?.();

/** A numeric field. The system keyboard is suppressed because the iOS number pad has no minus key. */
export const ScoreInput = ({ type: fieldType, isActive, invalid, value, onFocus, ...props }) => {
  const styles = useStyles();
  const width = useScoreInputWidth(fieldType);

  function handleFocus(focusEvent) {
    if (HAS_MOUSE) selectText(focusEvent);
    onFocus();
  }

  return (
    <Input
      value={value}
      invalid={invalid}
      inputMode={HAS_MOUSE ? 'text' : 'none'}
      caretHidden={!HAS_MOUSE}
      contextMenuHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={handleFocus}
      style={[{ width }, isActive && !invalid && !HAS_MOUSE && styles.active]}
      textStyle={[styles[fieldType], isNegativeInput(value) && styles.negative]}
      {...props}
    />
  );
};

const useStyles = themedStyles((theme) => ({
  active: { borderColor: theme.green, boxShadow: `inset 0 0 0 1px ${theme.green}` },
  points: { ...type.figure, minHeight: 50, textAlign: 'right', paddingLeft: 0 },
  number: { ...type.figure, minHeight: 50, textAlign: 'center' },
  mahjonggs: { ...type.title, minHeight: 50, textAlign: 'center', paddingHorizontal: 0 },
  negative: { color: theme.negative },
}));
