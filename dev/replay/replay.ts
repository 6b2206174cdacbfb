import { mergeFindings } from '../../src/domain/sensors/alert-merging';
import { applyEvidence, listFindings } from '../../src/domain/sensors/detector';
import { type Alert, type AlertKind, type Finding, isUrgentCause } from '../../src/domain/sensors/finding';
import { listThresholdHits, listWeighings } from '../../src/domain/sensors/weight-events';
import type { Series } from './load-series';

/** Merges `findings` one at a time, as the server does, because one alert can ring a second time. */
function listReportedFindings(findings: Finding[]): Finding[] {
  const latestAlerts = new Map<AlertKind, Pick<Alert, 'id' | 'kind' | 'at' | 'cause'>>();
  return findings.filter((finding) => {
    const { kind, cause } = finding;
    const [change] = mergeFindings([...latestAlerts.values()], [finding]);
    if (change) latestAlerts.set(kind, { id: kind, kind, cause, at: change.at });
    return change !== undefined;
  });
}

/** Runs the server's rules over recorded series, as if each reading had arrived at its own time. */
export class Replay {
  private readonly findingsBySeries: Map<Series, Finding[]>;

  constructor(readonly allSeries: Series[]) {
    this.findingsBySeries = new Map(
      allSeries.map((series) => [series, listFindings(series.readings, series.site, true)]),
    );
  }

  /** Each result is an urgent push at its `evaluatedAt`. `findings` replaces those of the recorded readings. */
  listAlarms(series: Series, findings = this.findingsBySeries.get(series) ?? []): Finding[] {
    const neighborFindings = [...this.findingsBySeries]
      .filter(([other]) => other !== series && other.apiary === series.apiary)
      .map(([, otherFindings]) => otherFindings);
    const classifiedFindings = findings.map((finding) => applyEvidence(finding, { neighborFindings, workTimes: [] }));
    return listReportedFindings(classifiedFindings).filter(({ cause }) => isUrgentCause(cause));
  }
}

/** The baseline: every hit of the weight thresholds is an alarm, at most once per kind in 6 hours. */
export function listThresholdAlarms({ readings, site }: Series): Finding[] {
  const weighings = listWeighings(readings);
  const findings = weighings
    .flatMap((weighing) => listThresholdHits(weighings, weighing, site))
    .map(({ kind, weighing: { at } }): Finding => ({ kind, at, evaluatedAt: at, cause: 'unexplained', value: 0 }));
  return mergeFindings([], findings).map(({ finding }) => finding);
}
