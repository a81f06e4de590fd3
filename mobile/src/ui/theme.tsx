import { memoize } from '@wagelight/core/collections';
import { COLORS, type Colors, type Scheme } from '@wagelight/theme/colors';
import { FONTS } from '@wagelight/theme/type';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { useServices } from '../services/context';
import { useFlag } from '../store/flags';
import { appearanceFlag } from '../store/preferences';

const paperTheme = memoize((scheme: Scheme): MD3Theme => {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS[scheme];
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONTS.words.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary.solid,
      onPrimary: colors.primary.onSolid,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger.text,
    },
  };
});

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const [appearance] = useFlag(appearanceFlag);
  const ofSystem = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? ofSystem : appearance;
  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <PaperProvider theme={paperTheme(scheme)}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}

export function useScheme(): Scheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Makes a hook for a style sheet that depends on the colors. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheetFor = memoize((scheme: Scheme) => StyleSheet.create(build(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
