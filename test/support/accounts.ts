export const FREE_ACCOUNT = {
  userId: 'user-1',
  username: 'maria',
  premiumUntil: null,
  shareWithFriends: false,
  addresses: { email: null, sms: null },
};

export const PREMIUM_ACCOUNT = { ...FREE_ACCOUNT, premiumUntil: '2099-12-31T12:00:00.000Z' };
export const EXPIRED_ACCOUNT = { ...FREE_ACCOUNT, premiumUntil: '2020-01-01T12:00:00.000Z' };
