import { buildErrorResponse } from '@dev/backend.fake';
import {
  createSignedInRuntime,
  deferResponses,
  startRefresh,
  YOKOHAMA,
} from '@tests/support/scheduleFixtures';
import { selectHomeForecast } from '~/state/selectors';

function getHomeWeatherCode(app) {
  return selectHomeForecast(app.store.getState())?.weatherCode ?? null;
}

describe('the forecast at home', () => {
  it('is fetched after sign-in', async () => {
    expect(getHomeWeatherCode(await createSignedInRuntime())).toBe('clear');
  });

  it('is renewed every hour', async () => {
    const app = await createSignedInRuntime();
    app.backend.weatherCode = 'snow';

    await app.advanceTo('2027-01-12T21:00');

    expect(getHomeWeatherCode(app)).toBe('snow');
  });

  it('is kept after a failed request', async () => {
    const app = await createSignedInRuntime();
    app.network.setOnline(false);

    await app.scheduleController.refreshSchedule();

    expect(getHomeWeatherCode(app)).toBe('clear');
  });

  it('is discarded when home changes', async () => {
    const app = await createSignedInRuntime();
    app.network.setOnline(false);

    app.settingsController.updateSettings({ home: YOKOHAMA });

    expect(getHomeWeatherCode(app)).toBeNull();
  });

  it('is not replaced by an older response', async () => {
    const app = await createSignedInRuntime();
    const forecastResponse = app.backend.handlers['GET /weather']();
    const responders = deferResponses(app, 'GET /weather');
    await startRefresh(app);
    await startRefresh(app);

    await responders[1](forecastResponse);
    await responders[0](buildErrorResponse('no_forecast'));

    expect(getHomeWeatherCode(app)).toBe('clear');
  });
});
