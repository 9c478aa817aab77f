import { CodeDebouncer } from './CodeDebouncer';

function countScans(reads: [text: string, time: number][]) {
  const debouncer = new CodeDebouncer();
  return reads.filter(([text, time]) => debouncer.recordRead(text, time)).length;
}

test('a code that stays in view for a minute is one scan', () => {
  expect(countScans(Array.from({ length: 240 }, (_, index) => ['a', index * 250]))).toBe(1);
});

test('a code is read again after 3 s out of view', () => {
  expect(
    countScans([
      ['a', 0],
      ['a', 3_000],
    ]),
  ).toBe(2);
});

test('two codes in view together are one scan each', () => {
  expect(
    countScans([
      ['a', 0],
      ['b', 100],
      ['a', 200],
      ['b', 300],
    ]),
  ).toBe(2);
});
