import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {mergeText} from '../../src/notes/merge-text.ts';

test.each([
  ['takes a local change', 'a', 'b', 'a', 'b'],
  ['takes a remote change', 'a', 'a', 'b', 'b'],
  ['keeps an identical change once', 'a', 'b', 'b', 'b'],
  ['keeps two new texts, the remote first', '', 'local', 'remote', 'remote\nlocal'],
  ['keeps two versions of one line', 'a\nb\nc', 'a\nlocal\nc', 'a\nremote\nc', 'a\nremote\nlocal\nc'],
  ['applies changes to separate lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['keeps a deleted line deleted', 'secret\nb', 'b', 'secret\nb\nc', 'b\nc'],
  ['keeps a line deleted beside the other addition', 'a\nsecret', 'a', 'a\nsecret\nb', 'a\nb'],
  ['keeps a rewritten line before the other addition', 'a', 'A', 'a\nb', 'A\nb'],
  ['keeps the shared start of two additions once', '', 'ad\nlocal', 'ad\nremote', 'ad\nremote\nlocal'],
  ['keeps an edit of text that the other side cleared', 'a', '', 'edited', 'edited'],
  ['keeps a line that is a substring of the other', '', '漏水', '沒有漏水', '沒有漏水\n漏水'],
  ['keeps a line that two additions share', '', 'Bath\nOK', 'Kitchen\nOK', 'Kitchen\nOK\nBath\nOK'],
  ['does not repeat an addition that was merged before', 'a', 'a\nlocal', 'a\nremote\nlocal', 'a\nremote\nlocal'],
])('%s', (_name, base, local, remote, expected) => {
  expect(mergeText({base, local, remote})).toBe(expected);
});

test('repeated merges add each line once', () => {
  const expectedLines = ['base'];
  let base = 'base';
  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    base = mergeText({base, local: `${base}\nlocal ${roundIndex}`, remote: `${base}\nremote ${roundIndex}`});
    expectedLines.push(`remote ${roundIndex}`, `local ${roundIndex}`);
  }

  expect(base.split('\n')).toEqual(expectedLines);
});

test('every line that either side added is in the result', async () => {
  const lines = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'), {maxLength: 8});

  await fc.assert(
    fc.property(lines, lines, lines, (base, local, remote) => {
      const merged = mergeText({base: base.join('\n'), local: local.join('\n'), remote: remote.join('\n')});
      const addedLines = [...local, ...remote].filter((line) => !base.includes(line));
      expect(merged.split('\n')).toEqual(expect.arrayContaining(addedLines));
    }),
    {seed: 1, numRuns: 1000},
  );
});
