import { after, before, beforeEach } from 'node:test';

import { listRecords } from '@/db/recordQueries';

import { createEmptyRows } from '../../dev/backend/memoryStore/rows';
import { openSimulatedDevice } from '../../dev/simulation/device';
import { startSimulatedServer } from '../../dev/simulation/server';
import { MINUTE_MS } from '../../server/durations';
import { commitChanges } from './database';

export const NOTE_DATE = '2026-03-02';

/** The real routes, emptied before each test of the importing file. */
export const server = {};

before(async () => Object.assign(server, await startSimulatedServer()));
beforeEach(() => server.store.restoreSnapshot(createEmptyRows()));
after(() => server.close());

export async function signIn(device, username = 'maria') {
  await device.session.start(await server.createSession(username));
  await device.sync.syncRecords();
}

export function openGuestDevice() {
  return openSimulatedDevice(server);
}

export async function openSyncedDevice(username = 'maria') {
  const device = await openGuestDevice();
  await signIn(device, username);
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync.syncRecords();
}

/** Commits `changes` one minute after the previous edit. */
export function editRecords(device, ...changes) {
  server.clock.nowMs += MINUTE_MS;
  return commitChanges(device.database, changes);
}

/** Stores `records` on the server without validation, as another release of the app might. */
export function pushRawRecords({ session }, ...records) {
  server.clock.nowMs += MINUTE_MS;
  const updatedAt = new Date(server.clock.nowMs).toISOString();
  return session.sendRequest('pushRecords', {
    userId: session.account.getValue().userId,
    timeZone: 'UTC',
    records: records.map((record) => ({ updatedAt, ...record })),
  });
}

/** Replaces the device's next request to `url` with `handle(send)`. */
export function interceptNextRequest(device, url, handle) {
  device.faults.adapter = (config) => {
    if (config.url !== url) return server.adapter(config);
    device.faults.adapter = null;
    return handle(() => server.adapter(config));
  };
}

/** Runs `task` after the server has answered the next request to `url`, before the reply arrives. */
export function runBeforeNextReply(device, url, task) {
  interceptNextRequest(device, url, async (send) => {
    const response = await send();
    await task();
    return response;
  });
}

export function createNote(text, date = NOTE_DATE) {
  return { table: 'dayNotes', id: date, data: text === null ? null : { date, text } };
}

export async function listNoteTexts(device) {
  return (await listRecords(device.database, 'dayNotes')).map(({ text }) => text);
}

/** Returns the notes that a new device of `username` receives. */
export async function listServerNoteTexts(username = 'maria') {
  return listNoteTexts(await openSyncedDevice(username));
}
