import assert from 'node:assert/strict';

import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import fc from 'fast-check';

import { countQueueRows } from '@/db/syncQueue';
import type { RecordVersion } from '@/domain/records/recordVersion';
import { hasErrorCode } from '@/services/api/api';
import { wipeDevice } from '@/workflows/account/signOut';
import { claimRecords } from '@/workflows/sync/ownership';

import { MINUTE_MS, SECOND_MS } from '../../server/durations';
import { createEmptyRows } from '../backend/memoryStore/rows';
import { openSimulatedDevice, type SimulatedDevice } from './device';
import { createChange, EditHistory, indexByKey } from './editHistory';
import {
  DEVICE_COUNT,
  scenarioArbitrary,
  type Action,
  type Edit,
  type Fault,
  type Scenario,
} from './scenario';
import { START_TIME_MS, startSimulatedServer, type SimulatedServer } from './server';

const USERNAME = 'simulated';

async function signIn(server: SimulatedServer, device: SimulatedDevice): Promise<void> {
  const reply = await server.createSession(USERNAME);
  await device.session.start(reply);
  await device.database.runTransaction((transaction) => claimRecords(transaction, reply.account));
}

/** One scenario's server, backup and oracle. */
class Simulation {
  private readonly server: SimulatedServer;
  private readonly history = new EditHistory();
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  private backup;

  constructor(server: SimulatedServer) {
    this.server = server;
    this.backup = server.store.createSnapshot();
  }

  async runAction(device: SimulatedDevice, action: Action): Promise<void> {
    // Clock correction is accurate to one round trip, so steps must be further apart than that.
    this.server.clock.nowMs += MINUTE_MS;
    switch (action.kind) {
      case 'edit':
        return this.editRecord(device, action.edit);
      case 'sync':
        return this.syncDevice(device, action.faults, action.pageSize);
      case 'restart':
        return device.restart();
      case 'wipe':
        this.history.forgetHolder(device);
        await wipeDevice(device);
        return signIn(this.server, device);
      case 'serverBackup':
        this.backup = this.server.store.createSnapshot();
        return;
      case 'serverRestore':
        return this.server.restoreBackup(this.backup);
    }
  }

  async assertConvergence(devices: readonly SimulatedDevice[]): Promise<void> {
    this.history.addVersions(this.server, await this.listServerVersions());
    const expectedVersions = this.history.getExpectedVersions();

    // Round 1 can end in a 401 if a restore lost the session, round 2 pushes, and round 3 pulls.
    this.delayedRequests.length = 0;
    for (const device of [...devices, ...devices, ...devices]) await this.syncDevice(device, []);

    const serverVersions = indexByKey(await this.listServerVersions());
    assert.equal(serverVersions.size, expectedVersions.size);
    for (const [key, { data }] of expectedVersions) {
      assert.deepEqual(serverVersions.get(key)?.data, data);
    }
    for (const device of devices) {
      assert.deepEqual(indexByKey(await device.listVersions()), serverVersions);
      assert.deepEqual(await countQueueRows(device.database), { waitingCount: 0, refusedCount: 0 });
    }
  }

  private async listServerVersions(): Promise<RecordVersion[]> {
    const { records, users } = this.server.store;
    const user = await users.findBy('username', USERNAME);
    assert(user);
    const bounds = { afterStamp: 0, maxCount: Infinity, maxBytes: Infinity };
    return (await records.readPage(user.id, bounds)).map(({ json }) => JSON.parse(json));
  }

  private async editRecord(device: SimulatedDevice, edit: Edit): Promise<void> {
    this.server.clock.nowMs += SECOND_MS;
    const trueTime = new Date(this.server.clock.nowMs);
    const change = createChange(edit, trueTime);
    await device.database.runTransaction((transaction) => transaction.applyChanges([change]));
    this.history.addVersions(device, [{ ...change, updatedAt: trueTime.toISOString() }]);
  }

  private async syncDevice(
    device: SimulatedDevice,
    faults: readonly Fault[],
    pageSize?: number,
  ): Promise<void> {
    if (!device.session.account.getValue()) await signIn(this.server, device);
    const remainingFaults = [...faults];
    const responses: Promise<AxiosResponse>[] = [];
    device.faults.adapter = (config) => {
      const request = { ...config, params: { ...config.params, limit: pageSize } };
      const response = this.sendWithFault(
        device,
        request,
        remainingFaults.shift() ?? { kind: 'none' },
      );
      responses.push(response);
      return response;
    };
    await device.sync.syncRecords().catch((error: unknown) => {
      if (!hasErrorCode(error, 'offline', 'unauthorized', 'sessionEnded')) throw error;
    });
    // A prefetched page can outlive its sync, and its fault may still edit a record.
    await Promise.allSettled(responses);
    device.faults.adapter = null;
    this.history.addVersions(device, await device.listVersions({ isRemoteOnly: true }));
  }

  private async sendWithFault(
    device: SimulatedDevice,
    request: InternalAxiosRequestConfig,
    fault: Fault,
  ): Promise<AxiosResponse> {
    const { adapter } = this.server;
    if (fault.kind === 'lostRequest') throw new Error('Request lost');
    if (fault.kind === 'serverRestore') await this.server.restoreBackup(this.backup);
    if (fault.kind === 'repeat') await adapter(this.delayedRequests.shift() ?? request);

    const response = await adapter(request);
    if (fault.kind === 'lostReply') throw new Error('Reply lost');
    if (fault.kind === 'delayedRepeat') this.delayedRequests.push(request);
    if (fault.kind === 'concurrentEdit') await this.editRecord(device, fault.edit);
    return response;
  }
}

async function runScenario(
  server: SimulatedServer,
  devices: readonly SimulatedDevice[],
  scenario: Scenario,
): Promise<void> {
  for (const device of devices) await wipeDevice(device);
  server.store.restoreSnapshot(createEmptyRows());
  server.clock.nowMs = START_TIME_MS;
  for (const [index, device] of devices.entries()) {
    device.faults.clockErrorMs = scenario.clockErrorsMs[index] ?? 0;
    await signIn(server, device);
  }

  const simulation = new Simulation(server);
  for (const { deviceIndex, action } of scenario.steps) {
    const device = devices[deviceIndex];
    assert(device);
    await simulation.runAction(device, action);
  }
  await simulation.assertConvergence(devices);
}

/** Runs `examples`, then random scenarios. It stops at, and shrinks, the first that diverges. */
export async function checkConvergence(
  runCount: number,
  seed: number,
  examples: [Scenario][] = [],
): Promise<fc.RunDetails<[Scenario]>> {
  const server = await startSimulatedServer();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => openSimulatedDevice(server)),
  );
  try {
    const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(server, devices, scenario),
    );
    return await fc.check(property, { numRuns: runCount, seed, examples });
  } finally {
    await Promise.all([server, ...devices].map((resource) => resource.close()));
  }
}
