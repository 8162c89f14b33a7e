import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useModalQueueStore } from '@/store/modalQueueStore';

import { pressButton } from '../../support/userActions';

const onCancel = jest.fn();

function createDialogs(titles: string[], isLoading = false) {
  return (
    <NavigationContainer>
      {titles.map((title) => (
        <ConfirmDialog
          key={title}
          title={title}
          message="This can’t be undone."
          confirmLabel="Delete"
          isVisible
          isLoading={isLoading}
          onConfirm={() => {}}
          onCancel={onCancel}
        />
      ))}
    </NavigationContainer>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useModalQueueStore.setState({ modalIds: [] });
});

it('cancels on a backdrop tap', async () => {
  render(createDialogs(['First']));

  await pressButton('Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('ignores a backdrop tap while isLoading is true', async () => {
  render(createDialogs(['First'], true));

  await pressButton('Close');

  expect(onCancel).not.toHaveBeenCalled();
});

describe('while another dialog is presented', () => {
  beforeEach(() => {
    render(createDialogs(['First']));
  });

  it('is not presented', () => {
    screen.rerender(createDialogs(['First', 'Second']));

    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  });

  it('does not dismiss the keyboard', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    screen.rerender(createDialogs(['First', 'Second']));

    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  it('is presented after the other one unmounts', async () => {
    screen.rerender(createDialogs(['First', 'Second']));

    screen.rerender(createDialogs(['Second']));

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});
