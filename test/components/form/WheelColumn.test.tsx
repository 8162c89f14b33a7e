import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { WHEEL_ROW_HEIGHT, WheelColumn } from '@/components/form/WheelColumn';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const onChange = jest.fn();

function createWheel(value: number) {
  return <WheelColumn label="Hour" minimum={0} maximum={23} value={value} onChange={onChange} />;
}

function scrollToRow(index: number) {
  fireEvent.scroll(screen.getByLabelText('Hour'), {
    nativeEvent: { contentOffset: { y: index * WHEEL_ROW_HEIGHT } },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createWheel(0));
});

it('selects the row that is scrolled to the centre', () => {
  scrollToRow(5);

  expect(onChange).toHaveBeenLastCalledWith(5);
});

it('centres a tapped row', () => {
  fireEvent.press(screen.getByText('2'));

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 2 * WHEEL_ROW_HEIGHT, animated: false });
});

it('does not interrupt momentum when value lags behind the scroll position', () => {
  scrollToRow(5);
  scrollToRow(6);

  screen.rerender(createWheel(5));

  expect(scrollTo).not.toHaveBeenCalled();
});
