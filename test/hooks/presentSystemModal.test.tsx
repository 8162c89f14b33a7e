import { presentSystemModal } from '@/hooks/useModalQueue';
import { dequeueModal, useModalQueueStore } from '@/store/modalQueueStore';

import { advanceClock, installFakeClock } from '../support/fakeClock';

it('presents only after the preceding modal is dismissed', async () => {
  installFakeClock();
  useModalQueueStore.setState({ modalIds: ['sheet'] });
  const presentPicker = jest.fn(async () => 'picked');

  const result = presentSystemModal(presentPicker);
  await advanceClock(1000);
  expect(presentPicker).not.toHaveBeenCalled();

  dequeueModal('sheet');
  expect(await result).toBe('picked');
});
