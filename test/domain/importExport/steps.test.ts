import { chainSteps } from '@/domain/importExport/steps';

it('gives each item of a chain an equal share of the progress', () => {
  const steps = chainSteps(['first', 'second'], function* () {
    yield 0;
    yield 0.5;
  });

  expect([...steps]).toEqual([0, 0.25, 0.5, 0.75]);
});
