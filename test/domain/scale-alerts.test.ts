import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALERT_INTERVAL_MS, mergeFindings } from '../../src/domain/sensors/alert-merging';
import { isAlertActive } from '../../src/domain/sensors/alert-policy';
import { applyEvidence, canHaveFindings, listFindings } from '../../src/domain/sensors/detector';
import { isUrgentCause } from '../../src/domain/sensors/finding';
import { isSensorOffline, normalizeReading } from '../../src/domain/sensors/reading';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { buildCurve, buildSwarm } from '../support/curves';

const MIDNIGHT = Date.UTC(2025, 4, 20);
const NOON = MIDNIGHT + 12 * HOUR_MS;
const SITE = { longitude: 0, dropThresholdKg: null, riseThresholdKg: null };

const detectFindings = (readings, site = {}, isSilent = false) =>
  listFindings(readings.map(normalizeReading), { ...SITE, ...site }, isSilent);
const listAlerts = (readings, site?, isSilent?) =>
  mergeFindings([], detectFindings(readings, site, isSilent)).map(({ finding }) => finding);
const listCauses = (readings, site?, isSilent?) =>
  listAlerts(readings, site, isSilent).map(({ kind, cause }) => `${kind}:${cause}`);

describe('on a new scale', () => {
  it.each([0, 6, 12, 19])('raises an urgent alert for 40 to 37 kg at hour %i', (hour) => {
    expect(listAlerts(buildSwarm(MIDNIGHT + hour * HOUR_MS))).toMatchObject([
      { kind: 'weightDrop', cause: 'swarm', value: 3 },
    ]);
  });

  it.each([
    [32.2, 30.2, 30, []],
    [32.2, 30.19, 30, ['weightDrop:swarm']],
    [40, 37, 65, ['weightDrop:swarm']],
    [40, 37, 66, []],
    [40, null, 30, []],
    [27.2, 32.2, 30, []],
    [27.2, 32.21, 30, ['weightRise:unexplained']],
  ])('classifies %s then %s kg, %i minutes apart, as %j', (firstKg, secondKg, minutes, expected) => {
    expect(
      listCauses([
        { at: NOON, weightKg: firstKg },
        { at: NOON + minutes * MINUTE_MS, weightKg: secondKg },
      ]),
    ).toEqual(expected);
  });

  it.each([
    [41, 20, ['tempIn:temperatureFault']],
    [9, 6, ['tempIn:temperatureFault']],
    [40, 20, []],
    [10, 20, []],
    [4, 5, []],
    [45, null, []],
    [85, 20, []],
    [-127, 20, []],
  ])('classifies %s °C inside and %s °C outside as %j', (tempInC, tempOutC, expected) => {
    expect(listCauses([{ at: NOON, tempInC, tempOutC }])).toEqual(expected);
  });
});

describe('with history', () => {
  it.each([
    ['a lasting 3 kg loss at noon', NOON, [37, 37], ['weightDrop:swarm']],
    ['a lasting 1.4 kg loss at noon', NOON, [38.6, 38.6], ['weightDrop:swarm']],
    ['a 0.9 kg loss at noon', NOON, [39.1, 39.1], []],
    ['a 1.4 kg loss at night', MIDNIGHT, [38.6, 38.6], []],
    ['a 3 kg loss at night', MIDNIGHT, [37, 37], ['weightDrop:nightChange']],
    ['an 8 kg gain at night', MIDNIGHT, [48, 48], ['weightRise:nightChange']],
    ['an 8 kg gain at noon', NOON, [48, 48], ['weightRise:handling']],
    ['a 12 kg loss at noon', NOON, [28, 28], ['weightDrop:handling']],
    ['a 3 kg loss in the evening', NOON + 7 * HOUR_MS, [37, 37], ['weightDrop:handling']],
    ['a dip with a partial return', NOON, [34, 37.5, 37.5, 37.5], ['weightDrop:handling']],
    ['an empty scale', NOON, [0.3, 0.3], ['weightDrop:hiveGone']],
    ['a loss that has not settled', NOON, [37], ['weightDrop:unsettled']],
  ])('classifies %s', (_name, start, weights, expected) => {
    expect(listCauses(buildCurve(start, weights))).toEqual(expected);
  });

  it('reports the settled loss, dated at its first reading', () => {
    expect(listAlerts(buildCurve(NOON, [37.8, 37, 37]))).toMatchObject([
      { value: 3, at: NOON, evaluatedAt: NOON + 30 * MINUTE_MS },
    ]);
  });

  it('evaluates an hourly scale at once', () => {
    expect(listCauses(buildCurve(NOON, [37], { intervalMinutes: 60 }))).toEqual(['weightDrop:swarm']);
  });

  it('evaluates the last reading of a scale that fell silent', () => {
    expect(listCauses(buildCurve(NOON, [0]), {}, true)).toEqual(['weightDrop:hiveGone']);
  });

  it('uses solar time', () => {
    expect(listCauses(buildCurve(MIDNIGHT, [37, 37]), { longitude: 172 })).toEqual(['weightDrop:swarm']);
  });

  it('ignores a small fall that the hive makes at that hour every day', () => {
    const readings = buildCurve(NOON + HOUR_MS, []).map(({ at }) => ({
      at,
      weightKg: at % DAY_MS >= 12 * HOUR_MS ? 38.6 : 40,
    }));
    expect(listCauses(readings)).toEqual([]);
  });

  it.each([
    [3.5, 37, []],
    [3.5, 36, ['weightDrop:swarm']],
    [0.6, 39.2, ['weightDrop:swarm']],
  ])("follows the keeper's threshold of %s kg for a fall to %s kg", (dropThresholdKg, weightKg, expected) => {
    expect(listCauses(buildCurve(NOON, [weightKg, weightKg]), { dropThresholdKg })).toEqual(expected);
  });

  function buildOverheating(readingCount) {
    return buildCurve(NOON, Array(readingCount).fill(40)).map(({ at }) => ({
      at,
      tempInC: at >= NOON ? 42 : 35,
      tempOutC: 25,
    }));
  }

  it('stays quiet for a brief temperature excursion', () => {
    expect(listCauses(buildOverheating(3))).toEqual(['tempIn:briefTemperature']);
  });

  it('raises one urgent alert for a persistent temperature fault', () => {
    expect(listCauses(buildOverheating(40))).toEqual(['tempIn:temperatureFault', 'tempIn:alreadyReported']);
  });
});

describe('evidence', () => {
  const [swarm] = detectFindings(buildCurve(NOON, [37, 37]));
  const [theft] = detectFindings(buildCurve(NOON, [0, 0]));
  const disturbed = detectFindings(buildCurve(NOON - HOUR_MS, [30, 40, 40]));
  const disturbedYesterday = detectFindings(buildCurve(NOON - DAY_MS, [30, 40, 40]));

  it.each([
    ['one disturbed neighbour', swarm, [disturbed, disturbedYesterday], [], 'swarm'],
    ['two disturbed neighbours', swarm, [disturbed, disturbed], [], 'handling'],
    ['an empty scale among disturbed neighbours', theft, [disturbed, disturbed], [], 'hiveGone'],
    ['a visit at that time', swarm, [], [NOON - 20 * MINUTE_MS], 'handling'],
    ['a visit hours earlier', swarm, [], [NOON - 3 * HOUR_MS], 'swarm'],
  ])('weighs %s', (_name, finding, neighborFindings, workTimes, expected) => {
    expect(applyEvidence(finding, { neighborFindings, workTimes }).cause).toBe(expected);
  });
});

describe('on any curve', () => {
  const stepArbitrary = fc.record({
    minutes: fc.constantFrom(5, 15, 15, 60, 200),
    weightKg: fc.constantFrom(40, 40, 38.5, 37, 37, 30, 47, 1, null),
  });
  const curveArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 30 }).map((steps) => {
    const readings = buildCurve(NOON, [], { intervalMinutes: 60, historyMs: 26 * HOUR_MS });
    for (const { minutes, weightKg } of steps)
      readings.push({ at: readings.at(-1).at + minutes * MINUTE_MS, weightKg });
    return readings;
  });

  it('covers every loss of over 2 kg within 65 minutes by an alert', () => {
    fc.assert(
      fc.property(curveArbitrary, (readings) => {
        const weighings = readings.filter(({ weightKg }) => weightKg !== null);
        const alerts = mergeFindings([], detectFindings(readings)).filter(
          ({ finding }) => finding.kind === 'weightDrop',
        );
        for (const { at, weightKg } of weighings) {
          const isHit = weighings.some(
            (other) => other.at < at && at - other.at <= 65 * MINUTE_MS && other.weightKg - weightKg > 2,
          );
          if (isHit) expect(alerts.some((alert) => at >= alert.at && at - alert.at < ALERT_INTERVAL_MS)).toBe(true);
        }
      }),
      { numRuns: 500 },
    );
  });

  it('finds nothing where the extremes rule findings out', () => {
    const weightsArbitrary = fc.array(fc.constantFrom(40, 39.4, 39.1, 38.9, 40.7), { minLength: 2, maxLength: 4 });
    const thresholdArbitrary = fc.constantFrom(null, 0.5, 3);
    const siteArbitrary = fc.record({ dropThresholdKg: thresholdArbitrary, riseThresholdKg: thresholdArbitrary });
    fc.assert(
      fc.property(weightsArbitrary, siteArbitrary, (weights, site) => {
        const weightRangeKg = Math.max(40, ...weights) - Math.min(40, ...weights);
        fc.pre(!canHaveFindings({ weightRangeKg, minTempInC: null, maxTempInC: null }, site));
        expect(detectFindings(buildCurve(NOON, weights), site)).toEqual([]);
      }),
    );
  });

  it('raises the same alerts reading by reading as in one pass', () => {
    const summarizeFinding = ({ kind, at, cause }) => `${at} ${kind} ${isUrgentCause(cause)}`;
    fc.assert(
      fc.property(curveArbitrary, (curve) => {
        const readings = curve.filter(({ weightKg }) => weightKg !== null);
        const stored = new Map();
        for (const [index, reading] of readings.entries()) {
          const findings = detectFindings(
            readings.slice(0, index + 1),
            {},
            (readings[index + 1]?.at ?? Number.POSITIVE_INFINITY) - reading.at > 35 * MINUTE_MS,
          );
          const newFindings = findings.filter(({ evaluatedAt }) => evaluatedAt >= reading.at);
          for (const { id: storedId, at, finding } of mergeFindings([...stored.values()], newFindings)) {
            const id = storedId ?? String(stored.size);
            stored.set(id, { ...finding, id, at });
          }
        }
        const expected = mergeFindings([], detectFindings(readings, {}, true)).map(({ at, finding }) =>
          summarizeFinding({ ...finding, at }),
        );
        expect([...stored.values()].map(summarizeFinding).sort()).toEqual(expected.sort());
      }),
    );
  });
});

it.each([
  [{ urgent: true, acknowledged: false }, 30, true],
  [{ urgent: false, acknowledged: false }, 23, true],
  [{ urgent: false, acknowledged: false }, 24, false],
  [{ urgent: true, acknowledged: true }, 1, false],
])('keeps the alert %j on Home after %i hours: %s', (alert, hours, expected) => {
  expect(isAlertActive({ ...alert, createdAt: NOON }, NOON + hours * HOUR_MS)).toBe(expected);
});

it('counts a sensor as offline from 12 hours after its last reading', () => {
  const sensor = { pairedAt: MIDNIGHT, lastReadingAt: NOON };
  expect([-1, 0].map((offset) => isSensorOffline(sensor, NOON + 12 * HOUR_MS + offset))).toEqual([false, true]);
});
