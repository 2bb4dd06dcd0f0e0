import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Billing, Entitlement } from '@/services/billing';

import { createDevReceipt, DEV_PREMIUM_UNTIL } from './backend/receipts';

const RECEIPT_KEY = 'devReceipt';

async function readEntitlement(): Promise<Entitlement> {
  const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
  return { receipt, premiumUntil: receipt === null ? null : DEV_PREMIUM_UNTIL };
}

/** An app store in which every purchase succeeds. It remembers the last one on this device. */
export const devBilling: Billing = {
  getEntitlement: readEntitlement,
  restore: readEntitlement,
  async purchase() {
    await AsyncStorage.setItem(RECEIPT_KEY, createDevReceipt(randomUUID()));
    return readEntitlement();
  },
};
