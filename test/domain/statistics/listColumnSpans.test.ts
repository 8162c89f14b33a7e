import { listColumnSpans } from '@/domain/statistics/listColumnSpans';

function buildRow(text, level = 'normal') {
  return { cells: { bmi: { text, level } } };
}

it('joins adjacent values of one level into one span', () => {
  expect(listColumnSpans([buildRow('22.0'), buildRow('—')], 'bmi')).toEqual([
    { level: 'normal', text: '22.0\n—' },
  ]);
});

it('starts a span on a new line where the level changes', () => {
  const rows = [buildRow('24.9'), buildRow('25.1', 'high'), buildRow('18.0', 'low')];

  expect(listColumnSpans(rows, 'bmi')).toEqual([
    { level: 'normal', text: '24.9\n' },
    { level: 'high', text: '↑ 25.1\n' },
    { level: 'low', text: '↓ 18.0' },
  ]);
});
