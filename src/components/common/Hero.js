import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTextScale } from '../../hooks/useLayout';
import { space, useTheme } from '../../theme';
import { useContentWidth } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

const BREEZES = ['M-5 34Q45 6 105 22', 'M-5 62Q40 30 105 46', 'M-5 98Q50 62 105 80'];

/** The green banner. With `art`, the mark breaks out of its corner wherever there is room. */
export const Hero = ({ eyebrow, title, art, children }) => {
  const theme = useTheme();
  const roomy = useContentWidth() / useTextScale() >= 280;
  const showsArt = art && roomy;
  return (
    <View style={showsArt && styles.underArt}>
      <LinearGradient
        colors={theme.hero}
        locations={[0, 0.7, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.hero, showsArt && styles.besideArt]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            {BREEZES.map((d) => (
              <Path
                key={d}
                d={d}
                fill="none"
                stroke={theme.white}
                strokeOpacity={0.07}
                strokeWidth={9}
              />
            ))}
          </Svg>
        </View>
        {eyebrow ? (
          <Text variant="label" tone="white" style={styles.eyebrow}>
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text variant="display" tone="white">
            {title}
          </Text>
        ) : null}
        {children}
      </LinearGradient>
      {showsArt && <Logo height={124} style={styles.art} />}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    padding: 20,
    gap: space.sm,
    borderRadius: 20,
    borderTopRightRadius: 90,
    overflow: 'hidden',
  },
  underArt: { paddingTop: space.md },
  besideArt: { paddingRight: 124, minHeight: 140 },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.3, paddingRight: space.xs },
  art: { position: 'absolute', top: 8, right: 16, transform: [{ rotate: '10deg' }] },
});
