import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';

export default function NotFoundRoute(): ReactElement {
  return (
    <ScreenFrame title="Not found" back>
      <StatusView
        icon="help-circle-outline"
        title="This link leads nowhere"
        action={{ label: 'Go to Search', icon: 'search', onPress: () => router.replace('/') }}
      />
    </ScreenFrame>
  );
}
