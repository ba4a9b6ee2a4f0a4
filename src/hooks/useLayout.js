import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { textScale } from '../service/textScale';
import { BREAKPOINTS, RAIL_WIDTH } from '../theme';

const Layout = createContext(null);

export const LayoutProvider = ({ children }) => {
  const dimensions = useWindowDimensions();
  const { width, height } = dimensions;
  const scale = Math.max(1, textScale(dimensions));
  const layout = useMemo(() => {
    // Large text needs the room that a rail or a side panel would take.
    const roominess = (1 + scale) / 2;
    const wide = width >= BREAKPOINTS.rail * roominess;
    const panels = width >= BREAKPOINTS.panels * scale;
    return { width, height, scale, wide, panels, railWidth: wide ? RAIL_WIDTH * roominess : 0 };
  }, [width, height, scale]);
  return <Layout value={layout}>{children}</Layout>;
};

/** `wide` windows have the side rail, and those with `panels` have room for a side panel too. */
export const useLayout = () => useContext(Layout);

export const useTextScale = () => useLayout().scale;
