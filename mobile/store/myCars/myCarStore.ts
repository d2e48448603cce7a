import * as z from '@junkyard/contract/zod';
import { offerUndo, showToast } from '@/services/toast';
import { createStoredStore } from '@/store/persistence';
import { myCarError, myCarSchema, type MyCar } from '@/utils/myCars/myCar';
import { countOf } from '@/utils/wording';

/** In the order in which they were kept, so that each stays where the thumb knows it. */
export const useMyCarStore = createStoredStore<{ cars: MyCar[] }>({
  key: 'my-cars',
  label: 'cars',
  schema: z.object({ cars: z.array(myCarSchema) }),
  initial: { cars: [] },
});

const without = (cars: MyCar[], id: string): MyCar[] => cars.filter((car) => car.id !== id);

/** Adds the car, or replaces the one with its id. Gives the reason when it is refused. */
export function saveMyCar(car: MyCar): string | null {
  const refusal = myCarError(car, useMyCarStore.getState().cars);
  if (refusal === null) {
    void useMyCarStore.update(({ cars }) => ({
      cars: [...without(cars, car.id), car].sort((a, b) => a.kept_at - b.kept_at),
    }));
  }
  return refusal;
}

export function removeMyCarWithUndo(car: MyCar): void {
  void useMyCarStore.update(({ cars }) => ({ cars: without(cars, car.id) }));
  offerUndo(
    'my-cars',
    (count) => `${countOf(count, 'car')} removed`,
    () => {
      const refusal = saveMyCar(car);
      if (refusal !== null) showToast(refusal);
    },
  );
}
