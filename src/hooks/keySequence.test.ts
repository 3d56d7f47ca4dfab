import {appendChange, type KeySequence} from './keySequence';

function buildSequence(texts: string[], intervalMs: number): KeySequence {
  return texts
    .slice(1)
    .map((text, index) => ({text, previousText: texts[index], timeMs: index * intervalMs}))
    .reduce(appendChange, null);
}

function listPrefixes(text: string): string[] {
  return Array.from({length: text.length + 1}, (_, length) => text.slice(0, length));
}

test.each([
  ['8806', 20, true],
  ['8806095467306', 150, true],
  ['880', 20, false],
  ['112000', 110, false],
])('%s at %i ms a key has isScan %s', (text, intervalMs, isScan) => {
  expect(buildSequence(listPrefixes(text), intervalMs).isScan).toBe(isScan);
});

test('a held Backspace is not a scan', () => {
  expect(buildSequence(listPrefixes('1,12,000.00').reverse(), 50).isScan).toBe(false);
});

test('a pause starts a new sequence', () => {
  expect(buildSequence(['', '2', '25'], 500).initialText).toBe('2');
});
