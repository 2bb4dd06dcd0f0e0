import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { updateSettings, useSettings } from '@/hooks/app/useSettings';

const SAMPLES_DIRECTORY = path.join(__dirname, '../formats');
const SAMPLE_SETTINGS = {
  unitSystem: 'metric',
  appearance: 'light',
  isOnboarded: true,
  isHealthImportEnabled: true,
};

// test/formats/writeSamples.ts sets NEW_SETTINGS_SAMPLE to the name of the sample to add.
beforeAll(async () => {
  if (!process.env.NEW_SETTINGS_SAMPLE) return;
  const samplePath = path.join(SAMPLES_DIRECTORY, process.env.NEW_SETTINGS_SAMPLE);
  updateSettings(SAMPLE_SETTINGS);
  if (!existsSync(samplePath)) writeFileSync(samplePath, await AsyncStorage.getItem('settings'));
});

test('settings stored by version 1 are loaded', async () => {
  updateSettings(useSettings.getInitialState());
  const json = readFileSync(path.join(SAMPLES_DIRECTORY, 'settings-v1.json'), 'utf8');
  await AsyncStorage.setItem('settings', json);

  await useSettings.persist.rehydrate();

  expect(useSettings.getState()).toMatchObject(SAMPLE_SETTINGS);
});
