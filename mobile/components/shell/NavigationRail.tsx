import { router, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP, SIDE_BAR_WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { APP_TABS } from './tabs';

const MAX_TEXT_SCALE = 1.3;

/** In a wide window, the tabs as a side bar that stays beside every screen. */
export function NavigationRail(): ReactElement {
  const palette = usePalette();
  const { top, left } = useSafeAreaInsets();
  const path = usePathname();
  const isOnTab = APP_TABS.some(({ href }) => href === path);
  // A screen that was opened from a tab still belongs to it.
  const [current, setCurrent] = useState('/');
  if (isOnTab && current !== path) setCurrent(path);
  const frame = { backgroundColor: palette.card, borderRightColor: palette.hairline };
  return (
    <View role="navigation" style={[styles.rail, frame, { paddingTop: top, paddingLeft: left }]}>
      <View style={[styles.brand, { borderBottomColor: palette.hairline }]}>
        <View style={[styles.mark, { backgroundColor: palette.brand }]}>
          <Glyph name="car-sport" size={20} color="onBrand" />
        </View>
        <AppText variant="strong" maxFontSizeMultiplier={1} style={styles.name}>
          Junkyard Parts Search
        </AppText>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {APP_TABS.map(({ href, label, icon }) => {
          const active = href === current;
          const color = active ? 'brandText' : 'inkMuted';
          return (
            <Tappable
              key={href}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => (isOnTab ? router.navigate(href) : router.dismissTo(href))}
              style={[styles.tab, active && { backgroundColor: palette.brandTint }]}
            >
              <Glyph name={active ? icon : `${icon}-outline`} size={20} color={color} />
              <AppText variant="strong" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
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
  rail: { width: SIDE_BAR_WIDTH, borderRightWidth: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    minHeight: 57,
    paddingHorizontal: GAP.lg,
    borderBottomWidth: 1,
  },
  mark: { padding: 6, borderRadius: CORNER.control },
  name: { flex: 1 },
  tabs: { gap: 2, padding: GAP.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.control,
  },
});
