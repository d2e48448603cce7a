import { act, render, screen } from '@testing-library/react-native';
import { YardRow } from '@/components/map/YardRow';
import { useLiveRadius } from '@/store/location/liveRadius';

function rowAt(km: number) {
  const entry = { yard: { name: 'A yard' }, km, matching: 1, fresh: 0, total: 1 };
  return <YardRow entry={entry} unit="km" onOpen={jest.fn()} />;
}

test('a row that the list has reused for another yard follows the slider for that one', () => {
  useLiveRadius.setState({ km: 50 });
  render(rowAt(10));
  screen.rerender(rowAt(90));
  expect(screen.getByText('90 km · out of range')).toBeVisible();
  act(() => useLiveRadius.setState({ km: 100 }));
  expect(screen.getByText('90 km')).toBeVisible();
});
