import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MyCarEditor } from '@/components/myCars/MyCarEditor';
import { useMyCarStore } from '@/store/myCars/myCarStore';

export default function EditMyCarRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const car = useMyCarStore(({ cars }) => cars.find((each) => each.id === id));
  return car ? (
    <MyCarEditor key={id} title="Edit car" initial={car} />
  ) : (
    <Redirect href="/my-cars" />
  );
}
