import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Children, createContext, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout, useTextScale } from '../../hooks/useLayout';
import { PANEL_WIDTH, space, themedStyles } from '../../theme';
import { LatestNotice } from './LatestNotice';
import { ContentWidth } from './Layout';
import { CentredHeader, LargeHeader } from './ScreenHeader';

const WIDEST = { narrow: 680, full: 1400 };

/** What navigation tells a screen: `{ isTab, onRail, caption, clock, status, banners }`. */
export const ScreenPlace = createContext({});

export const NoticeWhenFocused = ({ style }) =>
  useIsFocused() ? <LatestNotice style={style} /> : null;

/** Buttons side by side at the foot of a screen, the main one last. */
export const ButtonBar = ({ children }) => {
  const styles = useStyles();
  const { wide } = useLayout();
  const basis = { flexBasis: 130 * useTextScale() };
  return (
    <View style={styles.buttons}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={[styles.button, basis, wide && styles.wideButton]}>
          {button}
        </View>
      ))}
    </View>
  );
};

/**
 * The shell of every screen: header, body, the latest notice and a pinned `footer`.
 *
 * - `actions` is `[{ icon, label, onPress }]`; false entries are skipped.
 * - `toolbar` stays put above the body. `scroll={false}` is for a body that scrolls by itself.
 * - `width="narrow"` keeps a form to a readable measure. `aside` is a side panel, on a laptop only.
 * - `showsNotice={false}` is for a body that renders NoticeWhenFocused itself.
 */
export const Screen = ({
  actions = [],
  toolbar,
  footer,
  aside,
  scroll = true,
  showsNotice = true,
  width = 'full',
  children,
  ...titles
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const { isTab, onRail, caption, clock, status, banners } = useContext(ScreenPlace);

  const hasAside = Boolean(aside) && layout.panels;
  const gutter = layout.wide ? space.xl : space.lg;
  const left = layout.wide ? 0 : insets.left;
  const free = layout.width - layout.railWidth - (hasAside ? PANEL_WIDTH : 0) - left - insets.right;
  const contentWidth = Math.min(WIDEST[width], free - gutter * 2);
  const column = [
    styles.column,
    { maxWidth: WIDEST[width] + gutter * 2, paddingHorizontal: gutter },
  ];
  const safe = {
    paddingTop: insets.top + (layout.wide ? space.sm : 0),
    paddingBottom: isTab && !layout.wide ? 0 : insets.bottom,
    paddingLeft: left,
    paddingRight: insets.right,
  };
  const header = { ...titles, clock, actions: actions.filter(Boolean), onBack: navigation.goBack };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.fill, safe]}>
        <ContentWidth value={contentWidth}>
          <View style={column}>
            {banners}
            {layout.wide || isTab ? (
              <LargeHeader
                caption={caption}
                status={status}
                {...header}
                onBack={onRail ? null : header.onBack}
              />
            ) : (
              <>
                <CentredHeader {...header} />
                {status}
              </>
            )}
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
          </View>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.scrolling]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          <View style={column}>
            {showsNotice && <NoticeWhenFocused style={styles.notice} />}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </ContentWidth>
      </View>
      {hasAside && (
        <View role="complementary" style={[styles.aside, { paddingTop: insets.top + space.xl }]}>
          <ContentWidth value={PANEL_WIDTH - 40}>{aside}</ContentWidth>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: theme.ground },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  scrolling: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  notice: { paddingTop: space.xs, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  wideButton: { maxWidth: 320 },
  aside: {
    width: PANEL_WIDTH,
    paddingHorizontal: 20,
    gap: space.md,
    borderLeftWidth: 1,
    borderLeftColor: theme.hairline,
  },
}));
