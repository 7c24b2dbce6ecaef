import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { COLORS, FONTS, type Scheme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { RootRoutes } from './routes';
import { stackOptions } from './stackOptions';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

function navigationTheme(scheme: Scheme): Theme {
  const { accent, background, text, hairline, error } = COLORS[scheme];
  // Each weight is a font of its own, so none may be emboldened again.
  const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' } as const;
  const bold = { fontFamily: FONTS.bold, fontWeight: 'normal' } as const;
  return {
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: background, text, border: hairline, notification: error },
    fonts: { regular, medium: regular, bold, heavy: bold },
  };
}

const THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };

export function RootNavigator() {
  return (
    <NavigationContainer theme={THEMES[useTheme().scheme]} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
