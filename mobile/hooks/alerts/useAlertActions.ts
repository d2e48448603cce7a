import { router } from 'expo-router';
import { offerUndo } from '@/services/toast';
import { canAddAlert, deleteAlert } from '@/store/alerts/alertActions';
import { countOf } from '@/utils/wording';
import { usePaywall } from '@/hooks/paywall/usePaywall';

interface AlertActions {
  /** Opens the editor, by way of the Paywall when the free alert is taken. */
  create: () => void;
  remove: (id: string) => void;
}

function openEditor(): void {
  router.navigate('/alert/new');
}

function describeRemoval(count: number): string {
  return count === 1 ? 'Alert removed' : `${countOf(count, 'alert')} removed`;
}

export function useAlertActions(): AlertActions {
  const openPaywall = usePaywall();
  return {
    create() {
      void canAddAlert().then((room) => (room ? openEditor() : openPaywall('alerts', openEditor)));
    },
    remove(id) {
      const restore = deleteAlert(id);
      const undo = (): void =>
        void restore().then((outcome) => outcome === 'limit' && openPaywall('alerts', undo));
      offerUndo('alerts', describeRemoval, undo);
    },
  };
}
