import { createServer } from 'node:http';
import { expect, it } from 'vitest';
import { createOpenMeteoSource } from '../../platforms/server/open-meteo';
import { BLANK_WEATHER } from '../../src/domain/weather';
import { listenOnLoopback } from '../support/loopback-server';
import { startTestServer } from '../support/test-server';

const FAILING_LATITUDE = '10';
const SILENT_LATITUDE = '20';
const HOURLY = { temperature_2m: [21.4], relative_humidity_2m: [58], wind_speed_10m: [null], weather_code: [2] };

let lastRequestUrl;
const openMeteo = createServer((request, response) => {
  lastRequestUrl = new URL(request.url, 'http://127.0.0.1');
  const latitude = lastRequestUrl.searchParams.get('latitude');
  if (latitude === FAILING_LATITUDE)
    response.writeHead(400).end(JSON.stringify({ error: true, reason: 'Out of range' }));
  else if (latitude !== SILENT_LATITUDE) response.end(JSON.stringify({ hourly: HOURLY }));
});
const origin = `http://127.0.0.1:${await listenOnLoopback(openMeteo)}`;
const server = await startTestServer({
  services: { weather: createOpenMeteoSource({ forecastOrigin: origin, archiveOrigin: origin }) },
});
const user = await server.signIn();
const requestWeather = (query) => user.sendRequest('GET', `/weather?${query}`);

it("maps Open-Meteo's response, null values included", async () => {
  const { body } = await requestWeather(`lat=45&lon=4&at=${Date.now()}`);
  expect(body).toEqual({ tempC: 21.4, conditions: 'Partially cloudy', windKph: null, humidity: 58 });
});

it('sends the source rounded coordinates and the nearest hour', async () => {
  await requestWeather('lat=45.76432&lon=4.83571&at=2021-06-22T16:40:00Z');
  expect(Object.fromEntries(lastRequestUrl.searchParams)).toMatchObject({
    latitude: '45.76',
    longitude: '4.84',
    start_hour: '2021-06-22T17:00',
  });
});

it('asks the archive for an old date', async () => {
  await requestWeather('lat=46&lon=4&at=1624380000000');
  expect(lastRequestUrl.pathname).toBe('/v1/archive');
});

it('serves a repeated request from the cache', async () => {
  await requestWeather('lat=47&lon=4&at=1624380000000');
  lastRequestUrl = null;
  await requestWeather('lat=47.001&lon=4&at=1624380060000');
  expect(lastRequestUrl).toBeNull();
});

it.each([
  ['fails', FAILING_LATITUDE],
  ['never answers', SILENT_LATITUDE],
])('answers blank weather when the source %s', async (_description, latitude) => {
  expect(await requestWeather(`lat=${latitude}&lon=4`)).toEqual({ status: 200, body: BLANK_WEATHER });
});

it('names the parameter that is out of range', async () => {
  expect(await requestWeather('lat=95&lon=4')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('lat') },
  });
});
