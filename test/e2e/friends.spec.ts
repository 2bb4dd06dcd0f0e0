import { addDays, getLocalDay } from '@/domain/days';

import { createQuickEntry } from '../support/foods';
import { signInAsFreeUser } from './support/accounts';
import { fillField } from './support/accountScreens';
import { getButton } from './support/dayLog';
import { expect, seedRecords, test } from './support/fixtures';

const TODAY = getLocalDay(new Date());

function createWeighIn(date, kg) {
  return { table: 'weightEntries', id: date, data: { date, kg, createdAt: `${date}T07:00:00Z` } };
}

async function openFriends(openDevice, cholesterolMg) {
  const page = await openDevice({ startPath: '/friends', settings: { unitSystem: 'metric' } });
  await seedRecords(page, [
    { table: 'logEntries', id: 'entry', data: createQuickEntry(cholesterolMg, { date: TODAY }) },
    createWeighIn(addDays(TODAY, -5), 80),
    createWeighIn(TODAY, 79.5),
  ]);
  return { page, ...(await signInAsFreeUser(page)) };
}

/** The inviter sends a request and turns sharing on. */
async function openInvitedPair(openDevice) {
  const inviter = await openFriends(openDevice, 120);
  const invitee = await openFriends(openDevice, 250);
  await fillField(inviter.page, 'Friend’s username', invitee.username);
  await getButton(inviter.page, 'Invite').click();
  await getButton(inviter.page, 'Share').click();
  await expect(inviter.page.getByText(/^They see your 7-day average/)).toBeVisible();
  await invitee.page.reload();
  return { inviter, invitee };
}

test('accepted friends see only shared figures, until one removes the other @sync', async ({
  openDevice,
}) => {
  const { inviter, invitee } = await openInvitedPair(openDevice);

  await getButton(invitee.page, `Accept: ${inviter.username}`).click();
  await getButton(invitee.page, 'Not now').click();
  await inviter.page.reload();

  const sharedRow = invitee.page.getByRole('group', { name: inviter.username });
  const unsharedRow = inviter.page.getByRole('group', { name: invitee.username });
  const ownRow = invitee.page.getByRole('group', { name: 'You' });
  await expect(sharedRow).toContainText(/120\smg.*−0\.5\skg/);
  await expect(ownRow).toContainText('250 mg');
  await expect(unsharedRow).toContainText('Not shared');

  await getButton(inviter.page, `Remove ${invitee.username}`).click();
  await getButton(inviter.page, 'Remove').click();
  await expect(inviter.page.getByText('Not shared')).toBeHidden();
  await invitee.page.reload();
  await expect(ownRow).toBeVisible();
  await expect(sharedRow).toBeHidden();
});

test('a declined request disappears without showing any figures @sync', async ({ openDevice }) => {
  const { inviter, invitee } = await openInvitedPair(openDevice);

  await getButton(invitee.page, `Decline: ${inviter.username}`).click();

  await expect(invitee.page.getByText(inviter.username)).toBeHidden();
  await expect(invitee.page.getByRole('group', { name: 'You' })).toBeVisible();
});
