import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { HAS_MOUSE } from '../../service/pointer';
import { fonts, radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const GAP = 6;

const Key = ({ text, isDigit, tone, style, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable focusable={false} tabIndex={-1} style={[styles.key, style]} {...props}>
      <Text tone={tone} allowFontScaling={false} style={isDigit ? styles.digit : styles.word}>
        {text}
      </Text>
    </Touchable>
  );
};

/** Calls `onKey` with a digit, 'sign', 'delete', 'blank' or 'next'. Hidden when a mouse is present. */
export const Keypad = ({ onKey }) => {
  const styles = useStyles();
  const keyHeight = Math.max(TOUCH_TARGET, Math.min(64, useLayout().height / 15));
  if (HAS_MOUSE) return null;
  const renderDigit = (digit, style) => (
    <Key key={digit} text={digit} isDigit style={style} onPress={() => onKey(digit)} />
  );
  return (
    <View
      role="group"
      aria-label="Keypad"
      style={[styles.keypad, { height: keyHeight * 4 + GAP * 3 }]}
    >
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => renderDigit(digit))}
          </View>
        ))}
        <View style={styles.row}>
          <Key text="+/−" label="+/− change sign" isDigit onPress={() => onKey('sign')} />
          {renderDigit('0', styles.double)}
        </View>
      </View>
      <View style={styles.commands}>
        <Key text="Delete" onPress={() => onKey('delete')} />
        <Key text="Blank" onPress={() => onKey('blank')} />
        <Key
          text="Next"
          tone="green"
          style={[styles.double, styles.next]}
          onPress={() => onKey('next')}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  keypad: { flexDirection: 'row', gap: GAP },
  digits: { flex: 3.1, gap: GAP },
  commands: { flex: 1, gap: GAP },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: theme.fill,
    userSelect: 'none',
  },
  double: { flexGrow: 2, flexBasis: GAP },
  next: { backgroundColor: theme.greenWash },
  digit: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32 },
  word: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
}));
