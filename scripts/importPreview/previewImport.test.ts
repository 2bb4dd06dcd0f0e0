import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createIncomingFile, readSample } from '../../test/support/dataFiles';
import { previewImport } from './previewImport';

function previewSample(name) {
  return previewImport(createIncomingFile(readSample(name)), { answers: {}, today: '2027-01-09' });
}

test('the preview has daily cholesterol and the reason for each skipped row', async () => {
  assert.deepEqual(await previewSample('imports/loseit-food-logs.csv'), {
    kind: 'loseIt',
    days: { '2024-03-04': { cholesterolMg: 372 }, '2024-03-05': { cholesterolMg: 140.5 } },
    lipids: [],
    weights: [],
    skipped: [{ row: 4, reason: 'It was deleted in Lose It!' }],
    questions: [],
  });
});

test('the preview lists open questions with their choices', async () => {
  const { questions } = await previewSample('imports/loseit-weights.csv');
  assert.deepEqual(questions, [
    { id: 'weightUnit', text: 'Which unit is the weight 198.4 in?', choices: ['lb', 'kg'] },
  ]);
});

test("the stored sample of the app's own export is still read in full", async () => {
  assert.deepEqual(await previewSample('export-v1.csv'), {
    kind: 'lipidary',
    days: { '2026-06-01': { cholesterolMg: 818.4 }, '2026-06-15': { cholesterolMg: 150 } },
    lipids: [{ date: '2026-06-01', totalMgDl: 200, ldlMgDl: 130, hdlMgDl: 50, trigMgDl: null }],
    weights: [{ date: '2026-06-01', kg: 80.0138 }],
    skipped: [],
    questions: [],
  });
});
