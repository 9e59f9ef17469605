import { parseTime } from './testRuntime';

/** Runs a session from now to `endTime`. `scenesByTime` gives the minutes that are not quiet. */
export async function recordNight(app, endTime, scenesByTime = {}) {
  app.sessionController.startSession();
  await playNight(app, endTime, scenesByTime);
  app.sessionController.finishSession();
  app.store.updateState({ routeRequests: [] });
}

/** Each scene has a few seconds of the room's noise on both sides, as the detector would hear it. */
export async function playNight(app, endTime, scenesByTime = {}) {
  for (const [time, scene] of Object.entries(scenesByTime)) {
    await app.advanceTo(new Date(parseTime(time) - 15_000).toISOString());
    await app.playScene('quiet', 15);
    await app.playScene(scene, 59);
  }
  await app.advanceTo(endTime);
}
