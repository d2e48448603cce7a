import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Margins } from '@/utils/map/viewport';
import { MapDrawer, DRAWER_LIP } from './MapDrawer';

const SIDE_BY_SIDE_FROM = 760;
const SIDEBAR_WIDTH = 380;
const DRAWER_SHARE = 0.44;
const MAX_DRAWER_HEIGHT = 330;
/** The header grows with the text, and the drawer must grow with it to leave room for its list. */
const DRAWER_IN_HEADERS = 2.6;
const MAX_LARGE_TEXT_DRAWER_HEIGHT = 420;
/** The least of the map that stays clear of the header and the drawer. */
const MIN_CLEAR_MAP = 170;
/** Pins stand above their spots, and must clear the header too. */
const PIN_ROOM = 36;

interface MapLayoutProps {
  header: ReactNode;
  map: (margins: Margins) => ReactNode;
  panel: ReactNode;
  /** The open yards. The drawer drops back, to show the map, whenever they change. */
  subject: readonly string[];
}

/** The map with a header over it, and the panel in a drawer below or, on a wide screen, beside. */
export function MapLayout({ header, map, panel, subject }: MapLayoutProps): ReactElement {
  const palette = usePalette();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const isWide = width >= SIDE_BY_SIDE_FROM;

  // With large text or a short screen nothing is squeezed: the whole page scrolls.
  const drawerHeight = Math.max(
    Math.min(height * DRAWER_SHARE, MAX_DRAWER_HEIGHT),
    Math.min(headerHeight * DRAWER_IN_HEADERS, MAX_LARGE_TEXT_DRAWER_HEIGHT),
  );
  const pageHeight = Math.max(height, headerHeight + MIN_CLEAR_MAP + (isWide ? 0 : drawerHeight));

  // On a page that scrolls, a yard's card would open below the screen.
  const page = useRef<ScrollView>(null);
  const drawerInView = Math.min(pageHeight - height, pageHeight - drawerHeight);
  useEffect(() => {
    if (subject.length > 0) page.current?.scrollTo({ y: drawerInView, animated: false });
  }, [subject, drawerInView]);

  const margins = useMemo(
    () => ({
      top: headerHeight + PIN_ROOM,
      right: GAP.xxl,
      bottom: (isWide ? 0 : DRAWER_LIP) + GAP.md,
      left: GAP.xxl,
    }),
    [headerHeight, isWide],
  );

  return (
    <ScrollView
      ref={page}
      testID="map-page"
      keyboardShouldPersistTaps="handled"
      scrollEnabled={pageHeight > height}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {height > 0 && (
        <View style={{ height: pageHeight }}>
          <View
            style={[
              styles.map,
              { backgroundColor: palette.mapWater },
              isWide ? { marginLeft: SIDEBAR_WIDTH } : { marginBottom: drawerHeight - DRAWER_LIP },
            ]}
          >
            <View
              testID="map-header"
              style={styles.header}
              onLayout={({ nativeEvent: { layout } }) =>
                layout.height > 0 && setHeaderHeight(layout.height)
              }
            >
              {header}
            </View>
            {headerHeight > 0 && map(margins)}
          </View>
          {isWide ? (
            <View
              style={[
                styles.sidebar,
                { backgroundColor: palette.card, borderColor: palette.hairline },
              ]}
            >
              {panel}
            </View>
          ) : (
            <MapDrawer
              low={drawerHeight}
              high={pageHeight - headerHeight - GAP.lg}
              subject={subject}
            >
              {panel}
            </MapDrawer>
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  header: { zIndex: 1, maxWidth: 440, margin: GAP.sm },
  sidebar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIDEBAR_WIDTH,
    paddingTop: GAP.md,
    borderRightWidth: 1,
  },
});
