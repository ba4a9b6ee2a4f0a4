import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { Platform } from 'react-native';

export const FONT_FILES = { Figtree_400Regular, Figtree_600SemiBold, Figtree_800ExtraBold };

const inBrowser = Platform.OS === 'web';

const family = (name) => (inBrowser ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Figtree_400Regular'),
  semibold: family('Figtree_600SemiBold'),
  heavy: family('Figtree_800ExtraBold'),
};

// Phones scale text by themselves; a browser honours the reader's text size only for rem.
const scaled = (size) => (inBrowser ? `${size / 16}rem` : size);

const face = (fontFamily, size, leading) => ({
  fontFamily,
  fontSize: scaled(size),
  lineHeight: scaled(leading),
  fontVariant: ['tabular-nums'],
});

export const type = {
  // Large enough for anyone, and any larger wouldn't fit a phone.
  giant: { ...face(fonts.heavy, 60, 66), fontSize: 60, lineHeight: 66 },
  display: face(fonts.heavy, 28, 33),
  figure: face(fonts.heavy, 22, 28),
  heading: face(fonts.heavy, 19, 25),
  title: face(fonts.semibold, 18, 24),
  strong: face(fonts.semibold, 16, 22),
  body: face(fonts.regular, 16, 22),
  stamp: face(fonts.heavy, 15, 20),
  label: face(fonts.semibold, 14, 19),
  caption: face(fonts.regular, 14, 19),
};
