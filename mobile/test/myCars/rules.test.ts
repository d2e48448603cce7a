import { choiceFromLink, myCarError, type MyCar } from '@/utils/myCars/myCar';
import { searchGroups, toggleMyCar } from '@/utils/myCars/ticking';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';

const car = (n: number): MyCar => ({
  id: String(n),
  name: `Car ${n}`,
  choice: { ...ANY_VEHICLE, make: 'Ford', year_from: 1980 + n },
  kept_at: n,
});
const cars = (count: number) => Array.from({ length: count }, (_, n) => car(n));
const [first, second] = [car(0), car(1)];
const camry = { ...ANY_VEHICLE, make: 'Toyota', model: 'Camry' };

test.each([
  ['replaces an earlier search', [camry], [first.choice]],
  ['joins another of My cars', [second.choice], [second.choice, first.choice]],
  ['fills an added place', [camry, ANY_VEHICLE], [camry, first.choice]],
  ['is taken out again', [first.choice, second.choice], [second.choice]],
  ['leaves a blank form when it was alone', [first.choice], [ANY_VEHICLE]],
])('a tapped car %s', (_, before, after) => {
  expect(toggleMyCar(before, first, cars(2))).toEqual(after);
});

test('My cars are checked five at a time', () => {
  const groups = (count: number) =>
    searchGroups(cars(count)).map((group) => [group.label, group.cars.length]);
  expect(groups(5)).toEqual([['All 5 cars', 5]]);
  expect(groups(7)).toEqual([
    ['Cars 1–5', 5],
    ['Cars 6–7', 2],
  ]);
});

test('a blank, repeated or twenty-first car is refused, and an edit at twenty is not', () => {
  expect(myCarError({ ...first, choice: ANY_VEHICLE }, [])).toMatch(/^Choose a make/);
  expect(myCarError({ ...first, id: 'new' }, cars(2))).toMatch(/already keep.*Car 0/);
  expect(myCarError(car(20), cars(20))).toMatch(/up to 20/);
  expect(myCarError({ ...first, choice: camry }, cars(20))).toBeNull();
});

test.each([undefined, '{', '{"make":5}'])('a link with the choice %s gives a blank one', (json) => {
  expect(choiceFromLink(json)).toEqual(ANY_VEHICLE);
});
