import { AxiosError } from 'axios';

import { createSyncEngine } from '../../src/sync/syncEngine.js';
import { createFakeServices } from '../fakes/createFakeServices.js';

/** Resolves once every promise chain has run as far as it can. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * The app's sync engine on a device whose network and storage the simulation controls. A request,
 * and then its response, stay in transit until `deliverMessage`, so that edits and other devices'
 * syncs can fall in between.
 */
export function createSimulatedDevice({ sendRequest, getDeviceTime, createId }) {
  const services = createFakeServices({ createId });
  let writesUntilCrash = Infinity;
  let hasCrashed = false;
  let isSyncRunning = false;
  let resumeTransit = null;

  /** After a crash nothing more runs in that process, so its write never settles. */
  function runWrite(write) {
    hasCrashed ||= writesUntilCrash === 0;
    writesUntilCrash -= 1;
    return hasCrashed ? new Promise(() => {}) : write();
  }

  /** Splits a batch into single writes, because AsyncStorage's batches are not atomic on iOS. */
  function splitBatch(writeBatch) {
    return async (items) => {
      for (const item of items) {
        await runWrite(() => writeBatch([item]));
      }
    };
  }

  /** Resolves with the name of the fault that the message meets, or throws if it is lost. */
  async function waitForDelivery() {
    const fault = await new Promise((resolve) => (resumeTransit = resolve));
    if (fault === 'loss') {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
    }
    return fault;
  }

  async function httpAdapter(config) {
    const requestFault = await waitForDelivery();
    if (requestFault === 'portal') {
      return { status: 200, headers: {}, config, data: '<html>Hotel Wi-Fi</html>' };
    }
    const response = await sendRequest(config, { isDuplicated: requestFault === 'duplicate' });
    await waitForDelivery();
    return response;
  }

  async function launchEngine() {
    [hasCrashed, isSyncRunning, resumeTransit, writesUntilCrash] = [false, false, null, Infinity];
    const storage = {
      ...services.storage,
      multiSet: splitBatch(services.storage.multiSet),
      multiRemove: splitBatch(services.storage.multiRemove),
    };
    device.engine = createSyncEngine({ ...services, storage, httpAdapter }, { getDeviceTime });
    await device.engine.restoreSession();
  }

  /** Runs the device until it is idle or waits for the network, and relaunches it after a crash. */
  async function runUntilIdle() {
    await flushPromises();
    if (hasCrashed) {
      await launchEngine();
    }
  }

  /** Delivers the message in transit with `fault`. Starts a sync first if none is running. */
  async function deliverMessage(fault) {
    if (!isSyncRunning) {
      isSyncRunning = true;
      Promise.allSettled([device.engine.runSync()]).then(() => (isSyncRunning = false));
      await runUntilIdle();
    }
    resumeTransit?.(fault);
    await runUntilIdle();
  }

  /** Finishes the running sync, or runs a whole one, without network faults. */
  async function completeSync() {
    do {
      await deliverMessage('none');
    } while (isSyncRunning);
  }

  async function signIn(credentials) {
    await launchEngine();
    const signInResult = device.engine.sessionActions.signIn(credentials);
    for (const fault of ['none', 'none']) {
      await flushPromises();
      resumeTransit(fault);
    }
    await signInResult;
  }

  const device = {
    engine: null,
    getRecords: () => device.engine.recordStore.getState(),
    listRejections: () => device.engine.syncStore.getState().rejectedMutations,
    /** The process dies after `writeCount` more storage writes. */
    scheduleCrash: (writeCount) => (writesUntilCrash = writeCount),
    signIn,
    launchEngine,
    runUntilIdle,
    deliverMessage,
    completeSync,
  };
  return device;
}
