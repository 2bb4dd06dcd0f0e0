import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { createQueuedConnection } from './queuedConnection';

/** A query lasts for the milliseconds given as its parameter. `events` lists each start and end. */
function createRecordingQueue() {
  const events = [];
  const queue = createQueuedConnection({
    async selectRows(name, [durationMs]) {
      events.push(`start ${name}`);
      await setTimeout(durationMs);
      events.push(`end ${name}`);
    },
  });
  return { queue, events };
}

test('consecutive queries run concurrently', async () => {
  const { queue, events } = createRecordingQueue();

  await Promise.all([queue.selectRows('first', [1]), queue.selectRows('second', [1])]);

  assert.deepEqual(events.slice(0, 2), ['start first', 'start second']);
});

test('an exclusive task waits for every earlier query', async () => {
  const { queue, events } = createRecordingQueue();

  await Promise.all([
    queue.selectRows('slow', [20]),
    queue.selectRows('fast', [1]),
    queue.runExclusive(async () => events.push('exclusive')),
  ]);

  assert.equal(events.at(-1), 'exclusive');
});
