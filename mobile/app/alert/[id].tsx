import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertEditor } from '@/components/alerts/AlertEditor';
import { BackToAlerts } from '@/components/alerts/BackToAlerts';
import { useAlertStore } from '@/store/alerts/alertStore';

export default function EditAlertRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const alert = useAlertStore(({ alerts }) => alerts.find((one) => one.id === id));
  if (!alert) return <BackToAlerts screen="Edit alert" title="This alert is not on this phone" />;
  return <AlertEditor key={id} id={id} title="Edit alert" initial={alert} />;
}
