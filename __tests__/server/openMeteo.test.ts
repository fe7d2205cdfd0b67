import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, it } from "node:test";
import express from "express";
import { createMemoryStore } from "@/dev/server/memoryStore";
import { createOpenMeteo } from "@/server/weather/openMeteo";
import { namesToSearch } from "@/server/weather/placeNames";
import { minutesAfter } from "../support/wireRecords";

const NOW = "2027-06-02T03:00:00Z";
const PHOENIX = { lat: 33.448376, lon: -112.074036 };
const DAILY = {
  time: ["2027-05-31", "2027-06-01", "2027-06-02"],
  precipitation_sum: [0, null, 45],
  temperature_2m_max: [30.5, 31, null],
};
const PLACES = [
  { name: "Wimbledon", latitude: 51.42, longitude: -0.21, country_code: "GB", postcodes: ["SW19"] },
  { name: "Westminster", latitude: 51.5, longitude: -0.14, country_code: "GB", postcodes: ["SW1"] },
  { name: "Greenwich", latitude: 41.03, longitude: -73.63, country_code: "US" },
  { name: "Greenwich", latitude: 51.48, country_code: "GB" },
];

/** The real client, with a loopback server that answers as Open-Meteo does until a `fault` is set. */
async function startSource(context) {
  const source = { queries: [], logged: [], fault: null };
  const server = express()
    .use((request, response, next) => {
      source.queries.push({ ...request.query });
      return source.fault ? source.fault(response) : next();
    })
    .get("/v1/forecast", (_request, response) => response.json({ daily: DAILY }))
    .get("/v1/search", ({ query }, response) => {
      const results = PLACES.filter((place) => place.country_code === query.countryCode).filter((place) =>
        [place.name.toUpperCase(), ...(place.postcodes ?? [])].some((name) => name.startsWith(query.name)),
      );
      response.json({ generationtime_ms: 1, ...(results.length > 0 && { results }) });
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  context.after(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}/`;
  const weather = createOpenMeteo(
    { forecastUrl: url, geocodingUrl: url, apiKey: "key" },
    { cache: createMemoryStore().cache, logger: { warn: (...line) => source.logged.push(line) } },
  );
  source.forecast = (place, minutesLater = 0) => {
    const now = new Date(minutesAfter(NOW, minutesLater));
    return weather.forecast({ lat: null, lon: null, postcode: null, country: "GB", ...place }, now, "America/Phoenix");
  };
  return source;
}

describe("the Open-Meteo client", () => {
  it("splits the days at the owner's today, and keeps missing values missing", async (context) => {
    const { forecast } = await startSource(context);
    assert.deepEqual(await forecast(PHOENIX), {
      past: [{ date: "2027-05-31", rainMm: 0, maxTempC: 30.5 }],
      coming: [
        { date: "2027-06-01", rainMm: null, maxTempC: 31 },
        { date: "2027-06-02", rainMm: 45, maxTempC: null },
      ],
    });
  });

  it("sends only rounded coordinates, once for a neighborhood until the forecast is old", async (context) => {
    const { forecast, queries } = await startSource(context);
    await forecast(PHOENIX);
    await forecast({ lat: 33.41, lon: -112.12 }, 60);
    const daily = "precipitation_sum,temperature_2m_max";
    const days = { past_days: "7", forecast_days: "7", timezone: "auto" };
    assert.deepEqual(queries, [{ latitude: "33.4", longitude: "-112.1", daily, ...days, apikey: "key" }]);
    await forecast(PHOENIX, 181);
    assert.equal(queries.length, 2);
  });

  it("finds a postcode by its first part, and never takes SW19 for SW1", async (context) => {
    const { forecast, queries } = await startSource(context);
    assert.ok(await forecast({ postcode: " sw1a1aa " }));
    const asked = queries.map(({ name, latitude, longitude }) => name ?? `${latitude},${longitude}`);
    assert.deepEqual(asked, ["SW1A 1AA", "SW1A", "SW1", "51.5,-0.1"]);
  });

  it("finds a town in the pool's country, even on the meridian", async (context) => {
    const { forecast, queries } = await startSource(context);
    assert.ok(await forecast({ postcode: "greenwich" }));
    assert.deepEqual([queries[1].latitude, queries[1].longitude], ["51.5", "0.0"]);
  });

  it("has no weather for an unknown place, and asks about it once", async (context) => {
    const { forecast, queries } = await startSource(context);
    for (const postcode of ["Atlantis", "atlantis ", "", null]) assert.equal(await forecast({ postcode }), null);
    assert.equal(queries.length, 1);
  });

  const refusal = { error: true, reason: "Nothing for 33.4" };
  const FAULTS = {
    "a spent quota": [(response) => response.status(429).set("Retry-After", "600").json(refusal), 10],
    "too many requests at once": [(response) => response.status(429).json(refusal), 1],
    "a page that is not JSON": [(response) => response.send("<html>"), 1],
    "no reply": [() => {}, 1],
  };
  for (const [name, [fault, restMinutes]] of Object.entries(FAULTS)) {
    it(`rests after ${name}, logs no place, and then tries again`, async (context) => {
      const source = Object.assign(await startSource(context), { fault });
      assert.equal(await source.forecast(PHOENIX), null);
      assert.equal(source.logged.length, 1);
      assert.doesNotMatch(JSON.stringify(source.logged), /33\.4|key/);

      source.fault = null;
      assert.equal(await source.forecast({ lat: 0, lon: 0 }, restMinutes - 0.5), null);
      assert.ok(await source.forecast(PHOENIX, restMinutes + 0.5));
    });
  }

  it("does not let one refused place stop the others", async (context) => {
    const source = Object.assign(await startSource(context), { fault: (reply) => reply.status(400).json(refusal) });
    assert.equal(await source.forecast({ lat: 90, lon: 0 }), null);
    source.fault = null;
    assert.ok(await source.forecast(PHOENIX));
  });

  it("reads places as people type them", () => {
    const typed = ["85001-1234", "k1a0b1", "m1 1ae", "10115", "Austin, TX 78701", " São  Paulo ", "x"];
    assert.deepEqual(typed.map(namesToSearch), [
      ["85001"],
      ["K1A 0B1", "K1A"],
      ["M1 1AE", "M1"],
      ["10115"],
      ["AUSTIN, TX"],
      ["SÃO PAULO"],
      [],
    ]);
  });
});
