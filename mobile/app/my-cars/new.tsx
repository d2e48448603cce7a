import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MyCarEditor } from '@/components/myCars/MyCarEditor';
import { currentTime } from '@/services/clock';
import { choiceFromLink } from '@/utils/myCars/myCar';

export default function NewMyCarRoute(): ReactElement {
  const choice = choiceFromLink(useLocalSearchParams<{ choice?: string }>().choice);
  // Made here and not on Save, so that a second Save is the same car.
  const [car] = useState(() => ({ id: randomUUID(), name: '', choice, kept_at: currentTime() }));
  return <MyCarEditor title="Keep in My cars" initial={car} />;
}
