import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';

export * from './measures';
export { TONES, type ColorName, type Palette, type Tone } from './palette';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}

/** Makes a file's `useStyles` hook. Both sheets are built once, not on each render. */
export function themed<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (colors: Palette) => Sheet,
): () => Sheet {
  const light = StyleSheet.create(describe(LIGHT));
  const dark = StyleSheet.create(describe(DARK));
  return function useStyles(): Sheet {
    return useIsDark() ? dark : light;
  };
}
