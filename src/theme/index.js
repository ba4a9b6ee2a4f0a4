import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { cacheByIdentity } from '../domain/cache.js';
import { useSettings } from '../store/settings';
import { DARK, LIGHT } from './colors';

export { DARK, LIGHT };
export * from './metrics';
export * from './type';

export const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

export function useChosenTheme() {
  const system = useColorScheme();
  const choice = useSettings((settings) => settings.theme);
  return (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
}

/** Turns `(theme) => styles` into a hook. Each sheet is built once per theme. */
export function themedStyles(describe) {
  const sheetFor = cacheByIdentity((theme) => StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
