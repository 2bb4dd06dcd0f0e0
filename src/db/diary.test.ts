import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { createFoodEntry, createQuickEntry } from '../../test/support/foods';
import { createCholesterolGoalRecord, createEntryRecords } from '../../test/support/logEntries';
import { readDiaryMonth, readDiaryWeek } from './diary';

const TWO_DAYS = { start: '2027-01-04', end: '2027-01-05' };

async function openDiary(entries, goalRecords = []) {
  const database = await openTestDatabase();
  await commitChanges(database, [...createEntryRecords(entries), ...goalRecords]);
  return database;
}

async function readStatuses(entries, goalRecords) {
  const { days } = await readDiaryMonth(await openDiary(entries, goalRecords), TWO_DAYS);
  return days.map((day) => day.status);
}

test('each day is compared with the goal in force on it', async () => {
  const entries = [createQuickEntry(250), createQuickEntry(250, { date: TWO_DAYS.end })];
  const goals = [
    createCholesterolGoalRecord(300, '2027-01-01'),
    createCholesterolGoalRecord(200, TWO_DAYS.end),
  ];
  assert.deepEqual(await readStatuses(entries, goals), ['under', 'over']);
});

test('a logged day of 0 mg is under goal, unlike an unlogged day', async () => {
  assert.deepEqual(await readStatuses([createFoodEntry({ nutrients: { cholesterolMg: 0 } })]), [
    'under',
    'none',
  ]);
});

test('a day whose foods all lack cholesterol is unknown', async () => {
  assert.deepEqual(await readStatuses([createFoodEntry({ nutrients: { kcal: 90 } })]), [
    'unknown',
    'none',
  ]);
});

test('a day within its goal is partial if a food lacks cholesterol', async () => {
  assert.deepEqual(await readStatuses([createQuickEntry(186), createFoodEntry()]), [
    'partial',
    'none',
  ]);
});

test('a week includes the entries of the day before it', async () => {
  const database = await openDiary([createQuickEntry(1, { date: '2027-01-03' })]);
  const week = await readDiaryWeek(database, { start: '2027-01-04', end: '2027-01-10' });
  assert.deepEqual(Object.keys(week.entriesByDay), ['2027-01-03']);
});
