import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useTextScale } from '../../hooks/useLayout';
import { HAS_MOUSE } from '../../service/pointer';
import { space } from '../../theme';
import { ContentWidth, useContentWidth } from '../common/Layout';
import { Options } from '../common/Options';

/** Round selector. Scrolls horizontally when `rounds` do not fit. */
export const RoundTabs = ({ rounds, value, onChange }) => {
  const scroller = useRef(null);
  const tabWidth = 58 * useTextScale();
  const contentWidth = useContentWidth();
  const hasRoomForWord = contentWidth / rounds.length > tabWidth * 1.45;
  const options = rounds.map(({ number, state }) => ({
    value: number,
    label: number === value && hasRoomForWord ? `Round ${number}` : String(number),
    name: `Round ${number}`,
    icon: state === 'closed' && number !== value ? Tick02Icon : undefined,
  }));
  const width = Math.max(contentWidth, rounds.length * (tabWidth + space.sm));

  useEffect(() => {
    scroller.current.scrollTo({
      x: ((value - 0.5) * width) / rounds.length - contentWidth / 2,
      animated: false,
    });
  }, [value, width, contentWidth, rounds.length]);

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={HAS_MOUSE}>
      <View style={{ width }}>
        <ContentWidth value={width}>
          <Options name="Round" options={options} value={value} onChange={onChange} />
        </ContentWidth>
      </View>
    </ScrollView>
  );
};
