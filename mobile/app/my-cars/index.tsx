import type { ReactElement } from 'react';
import { MyCarRow } from '@/components/myCars/MyCarRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { keepVehicle } from '@/hooks/myCars/keepVehicle';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import { MAX_MY_CARS } from '@/utils/myCars/myCar';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';

export default function MyCarsRoute(): ReactElement {
  const cars = useMyCarStore((state) => state.cars);
  return (
    <ScreenFrame
      title="My cars"
      subtitle={`${cars.length} of ${MAX_MY_CARS}, kept on this device`}
      back
    >
      {cars.map((car) => (
        <MyCarRow key={car.id} car={car} />
      ))}
      {cars.length === 0 && (
        <StatusView
          icon="car-outline"
          title="No cars kept"
          detail="Keep the cars that you hunt parts for, and check them together in one search."
        />
      )}
      <ActionButton
        variant="outlined"
        icon="add"
        label="Add a car"
        onPress={() => keepVehicle(ANY_VEHICLE)}
      />
    </ScreenFrame>
  );
}
