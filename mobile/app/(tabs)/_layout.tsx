import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';
import { CoveredScreenContext, useCoveredScreen } from '@/hooks/shell/useCoveredScreen';
import { useIsWide } from '@/hooks/ui/useIsWide';

export default function MainTabs(): ReactElement {
  const hasSideBar = useIsWide();
  return (
    <CoveredScreenContext value={useCoveredScreen()}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => (hasSideBar ? null : <TabBar {...props} />)}
      />
    </CoveredScreenContext>
  );
}
