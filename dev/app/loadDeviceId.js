import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

/** Resolves to this device's random id called `name`, which is created on first use. */
export async function loadDeviceId(name) {
  const storageKey = `dev/${name}`;
  const id = (await AsyncStorage.getItem(storageKey)) ?? nanoid(10).toLowerCase();
  await AsyncStorage.setItem(storageKey, id);
  return id;
}
