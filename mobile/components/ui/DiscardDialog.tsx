import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { GAP } from '@/constants/theme';
import type { DiscardQuestion } from '@/hooks/ui/useDiscardGuard';
import { usePalette } from '@/hooks/ui/usePalette';

const TITLE = 'Discard your changes?';

export function DiscardDialog({ discard, keep }: DiscardQuestion): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={keep}
    >
      <ScrollView
        style={{ backgroundColor: usePalette().scrim }}
        contentContainerStyle={styles.scrim}
      >
        <Panel title={TITLE} style={styles.dialog}>
          <AppText color="inkSoft">They have not been saved.</AppText>
          <ActionButton label="Keep editing" onPress={keep} />
          <ActionButton variant="danger" label="Discard" onPress={discard} />
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.xxl },
  dialog: { width: '100%', maxWidth: 360, padding: GAP.xl },
});
