import { encode } from 'uqr';
import { isId } from '../id';

export const LABEL_SHEET_PATH = '/labels.pdf';

/** In millimetres: the grid of Avery L7165 and compatible A4 sheets. */
export const LABEL_SHEET = { columnCount: 2, rowCount: 4, labelWidth: 99.1, labelHeight: 67.7, columnGap: 2.5 };
export const LABELS_PER_PAGE = LABEL_SHEET.columnCount * LABEL_SHEET.rowCount;

const HIVE_URL_PATTERN = /^(?:https?:\/\/[^/?#]+\/|hivelog:\/\/)hives\/([^/?#]+)\/?(?:[?#]|$)/;

interface QrCode {
  /** Modules along one side, without the quiet zone. */
  moduleCount: number;
  /** The dark modules as an SVG path, one unit per module. */
  path: string;
}

/** One rectangle per run of dark modules. */
function buildRowPath(modules: boolean[], y: number): string {
  const runs = [...modules.map(Number).join('').matchAll(/1+/g)];
  return runs.map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`).join('');
}

/** The code holds the hive's web address. Error correction level Q tolerates damage to a quarter of it. */
export function buildHiveQrCode(appOrigin: string, hiveId: string): QrCode {
  const { size, data } = encode(`${appOrigin}/hives/${hiveId}`, { ecc: 'Q', border: 0 });
  return { moduleCount: size, path: data.map(buildRowPath).join('') };
}

/** Returns the hive id in a scanned code, or null. The host is ignored, so that labels outlive a change of domain. */
export function parseHiveUrl(text: string): string | null {
  const hiveId = HIVE_URL_PATTERN.exec(text.trim())?.[1];
  return isId(hiveId) ? hiveId : null;
}

export function getLabelFileName(subjectName: string): string {
  return `QR ${subjectName}.pdf`;
}
