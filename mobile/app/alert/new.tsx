import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AlertEditor } from '@/components/alerts/AlertEditor';
import { currentTime } from '@/services/clock';
import { criteriaFromLink } from '@/utils/alerts/link';

export default function NewAlertRoute(): ReactElement {
  // Made here and not on Save, so that a second Save is the same alert.
  const [id] = useState(randomUUID);
  const criteria = criteriaFromLink(useLocalSearchParams(), currentTime());
  return <AlertEditor id={id} title="New alert" initial={{ name: '', criteria }} />;
}
