import { getLocationId } from '@setward/domain/catalogIds';
import { toRecord } from '@setward/domain/records';
import { connectToStack } from '../../dev/stack/connectToStack.js';

export async function readAlnwickCastle() {
  return toRecord(
    await connectToStack()
      .db.doc(`locations/${getLocationId('Q1320427')}`)
      .get(),
  );
}

/** Changes the simulated phone. With a `position`, it resolves after the alert check, if any. */
export function updateDevice(page, changes) {
  return page.evaluate((values) => window.setwardDev.fakeDevice.updateState(values), changes);
}
