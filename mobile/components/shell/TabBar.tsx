import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { APP_TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: palette.card,
          borderTopColor: palette.hairline,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {APP_TABS.map(({ route, label, icon }) => {
          const active = route === current;
          const color = active ? 'brandText' : 'inkMuted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.icon, active && { backgroundColor: palette.brandTint }]}>
                <Glyph name={active ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <AppText
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: GAP.xs + 2 },
  icon: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
  },
  // Five labels share one line, so they grow only a little, as in the phones' own tab bars.
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
});
