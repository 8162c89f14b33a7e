import { INITIAL_DETECTION_STATE } from '@/domain/scale/detectionState';
import { detectWeighIn } from '@/domain/scale/detectWeighIn';

function buildFrame(elapsedSeconds, weightKg, overrides = {}) {
  return {
    receivedAtMs: elapsedSeconds * 1000,
    weightKg,
    stable: true,
    impedanceOhm: null,
    ...overrides,
  };
}

function collectEvents(frames) {
  let state = INITIAL_DETECTION_STATE;
  return frames.flatMap((frame, index) => {
    const result = detectWeighIn(state, frame, () => `frame-${index}`);
    state = result.state;
    return result.event ?? [];
  });
}

function collectWeights(frames, eventType = 'weighInDetected') {
  return collectEvents(frames)
    .filter(({ type }) => type === eventType)
    .map(({ weighIn }) => weighIn.weightKg);
}

it.each([
  [2.95, []],
  [3, [3]],
  [250, [250]],
  [250.05, []],
])('accepts only 3 to 250 kg: %d kg gives %j', (weightKg, expected) => {
  expect(collectWeights([buildFrame(0, weightKg)])).toEqual(expected);
});

it.each([
  [72.2, 30, 1],
  [72.15, 30, 2],
  [72.2, 31, 2],
])(
  'counts 72.4 kg, then %d kg after %d s, as %d weigh-ins',
  (weightKg, elapsedSeconds, expectedCount) => {
    expect(
      collectWeights([buildFrame(0, 72.4), buildFrame(elapsedSeconds, weightKg)]),
    ).toHaveLength(expectedCount);
  },
);

it('takes a missing impedance from a duplicate', () => {
  const events = collectEvents([buildFrame(0, 72.4), buildFrame(20, 72.5, { impedanceOhm: 512 })]);
  expect(events[1]).toMatchObject({
    type: 'impedanceReceived',
    weighIn: { id: 'frame-0', weightKg: 72.4, impedanceOhm: 512 },
  });
});

it('keeps the first impedance', () => {
  const frames = [
    buildFrame(0, 72.4, { impedanceOhm: 512 }),
    buildFrame(20, 72.5, { impedanceOhm: 530 }),
  ];
  expect(collectEvents(frames)).toHaveLength(1);
});

it('ignores the repeats of a duplicate after the duplicate window', () => {
  const frames = [
    buildFrame(0, 72.4, { frameKey: 'A' }),
    buildFrame(20, 72.5, { frameKey: 'B' }),
    buildFrame(300, 72.5, { frameKey: 'B' }),
  ];
  expect(collectWeights(frames)).toEqual([72.4]);
});

it('detects a new weigh-in of the same weight while the scale repeats the previous one', () => {
  const frames = [
    buildFrame(0, 72.4, { frameKey: 'A' }),
    buildFrame(300, 72.4, { frameKey: 'A', isLoadRemoved: true }),
    buildFrame(301, 60, { stable: false }),
    buildFrame(303, 72.4, { frameKey: 'B' }),
  ];
  expect(collectWeights(frames)).toEqual([72.4, 72.4]);
});

it('counts one weigh-in if the weight becomes unstable and stable again with the same key', () => {
  const frames = [
    buildFrame(0, 72.4, { frameKey: 'A' }),
    buildFrame(2, 72.1, { stable: false }),
    buildFrame(4, 72.4, { frameKey: 'A' }),
  ];
  expect(collectWeights(frames)).toEqual([72.4]);
});

it("detects a weigh-in after the phone's clock is set back", () => {
  expect(collectWeights([buildFrame(3600, 72.4), buildFrame(0, 72.4)])).toHaveLength(2);
});

describe('a scale that advances its clock in every repeat', () => {
  const frames = Array.from({ length: 1200 }, (_, elapsedSeconds) =>
    buildFrame(elapsedSeconds, 72.4, {
      frameKey: `key-${elapsedSeconds}`,
      isLoadRemoved: elapsedSeconds > 0,
    }),
  );

  it('gives one weigh-in and a bounded number of stored keys', () => {
    expect(collectEvents(frames).map(({ type }) => type)).toEqual([
      'weighInDetected',
      'frameKeyStored',
      'frameKeyStored',
      'frameKeyStored',
    ]);
  });

  it('gives one offer if the phone missed the weigh-in', () => {
    expect(collectWeights(frames.slice(1), 'resultOffered')).toEqual([72.4]);
  });
});

describe('a result under 10 kg', () => {
  it('is ignored in object mode', () => {
    expect(collectWeights([buildFrame(0, 9.55, { isObjectMode: true })])).toEqual([]);
  });

  it('stays ignored when it repeats more than 60 s after the weigh-in that it followed', () => {
    const frames = [
      buildFrame(0, 78.4),
      buildFrame(60, 4.2, { frameKey: 'B' }),
      buildFrame(90, 4.2, { frameKey: 'B' }),
    ];
    expect(collectWeights(frames)).toEqual([78.4]);
  });

  it('stays ignored when it follows unstable frames and then repeats', () => {
    const frames = [
      buildFrame(0, 78.4),
      buildFrame(58, 4, { stable: false }),
      buildFrame(60, 4.2, { frameKey: 'B' }),
      buildFrame(62, 4.2, { frameKey: 'B' }),
    ];
    expect(collectWeights(frames)).toEqual([78.4]);
  });

  it('is a weigh-in if the previous one is over 60 s old, even while that one repeats', () => {
    const frames = [
      buildFrame(0, 78.4, { frameKey: 'A' }),
      buildFrame(118, 78.4, { frameKey: 'A', isLoadRemoved: true }),
      buildFrame(120, 9.5, { frameKey: 'B' }),
    ];
    expect(collectWeights(frames)).toEqual([78.4, 9.5]);
  });
});

describe('a result whose load is already removed', () => {
  const unstableFrame = buildFrame(0, 70, { stable: false });
  const removedLoad = { frameKey: 'A', isLoadRemoved: true };

  it('is a weigh-in after unstable frames', () => {
    expect(collectWeights([unstableFrame, buildFrame(5, 72.4, removedLoad)])).toEqual([72.4]);
  });

  it('is offered if the unstable frames are over 60 s old', () => {
    expect(collectEvents([unstableFrame, buildFrame(61, 72.4, removedLoad)])).toMatchObject([
      { type: 'resultOffered' },
    ]);
  });

  it('is offered after an aborted weigh-in', () => {
    const abortFrame = buildFrame(1, 4.95, { stable: false, isLoadRemoved: true });
    expect(
      collectEvents([unstableFrame, abortFrame, buildFrame(5, 72.4, removedLoad)]),
    ).toMatchObject([{ type: 'resultOffered' }]);
  });

  it('does not suppress a live weigh-in of the same weight', () => {
    expect(
      collectWeights([buildFrame(0, 72.4, removedLoad), buildFrame(4, 72.4, { frameKey: 'B' })]),
    ).toEqual([72.4]);
  });
});
