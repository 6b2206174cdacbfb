import type { RowLocation } from '../protocol';
import type { SourceItem } from '../source-rows';
import {
  createSourceRow,
  type FieldValues,
  type Remarks,
  type VendorExport,
  VendorHives,
  type VendorValue,
} from './vendor-rows';

export const HIVE_PAL_ENTRY_NAME = 'data.json';

/** An object of an untrusted JSON document. A member of an unexpected type reads as absent. */
class JsonObject {
  private readonly members: Record<string, unknown>;

  constructor(value: unknown) {
    this.members = typeof value === 'object' ? { ...value } : {};
  }

  getValue(name: string): VendorValue {
    return typeof this.members[name] === 'object' ? undefined : (this.members[name] as VendorValue);
  }

  getObject(name: string): JsonObject {
    return new JsonObject(this.members[name]);
  }

  listObjects(name: string): JsonObject[] {
    const items = this.members[name];
    return Array.isArray(items) ? items.map((item) => new JsonObject(item)) : [];
  }

  pickRemarks(...names: string[]): Remarks {
    return names.map((name) => [name, this.getValue(name)]);
  }

  getEventValues(): FieldValues {
    return {
      sourceId: this.getValue('id'),
      date: this.getValue('date'),
      notes: this.getValue('notes') ?? this.getValue('note'),
    };
  }
}

function mapInspection(inspection: JsonObject): [FieldValues, Remarks] {
  const noteTexts = inspection.listObjects('notes').map((note) => note.getValue('text'));
  const values: FieldValues = { ...inspection.getEventValues(), tempOut: inspection.getValue('temperature') };
  values.notes ??= noteTexts.join('\n');
  const remarks = inspection.pickRemarks('weatherConditions');
  for (const observation of inspection.listObjects('observations')) {
    const type = String(observation.getValue('type'));
    const value =
      observation.getValue('numericValue') ?? observation.getValue('booleanValue') ?? observation.getValue('textValue');
    remarks.push([type, observation.getValue('notes')]);
    if (value === undefined) continue;
    if (type === 'queen_cells') values.swarming = value ? 'queen cells' : 'none';
    if (type === 'capped_brood') values.brood = `${value}/10`;
    else if (type === 'honey_stores') values.reserves = `${value}/10`;
    else if (type === 'queen_seen') values.queenSeen = value;
    // `strength` is among these: it has no upper bound, and may be a frame count.
    else remarks.push([type, value]);
  }
  return [values, remarks];
}

class HivePalMapper {
  private readonly hives = new VendorHives();
  private readonly itemCounts = new Map<string, number>();

  *iterateItems(apiaries: JsonObject[]): Iterable<SourceItem> {
    for (const apiary of apiaries)
      for (const hive of apiary.listObjects('hives')) yield* this.iterateHiveItems(hive, apiary);
    // After every hive, because a harvest may name a hive that has since moved to another apiary.
    for (const apiary of apiaries) {
      for (const harvest of apiary.listObjects('harvests')) yield* this.iterateHarvestItems(harvest, apiary);
      for (const check of apiary.listObjects('quickChecks')) {
        const values = { ...this.hives.findNames(check.getValue('hiveId')), ...check.getEventValues() };
        yield createSourceRow('visits', this.locateNext('quickChecks'), values);
      }
      yield* this.listUnsupportedItems(apiary, 'photos');
      yield* this.listUnsupportedItems(apiary, 'documents');
    }
  }

  /** JSON has no rows, so an item is located by its rank among those of its kind. */
  private locateNext(listName: string): RowLocation {
    const row = (this.itemCounts.get(listName) ?? 0) + 1;
    this.itemCounts.set(listName, row);
    return { sheet: listName, row };
  }

  private listUnsupportedItems(parent: JsonObject, listName: string): SourceItem[] {
    return parent.listObjects(listName).map(() => ({ ...this.locateNext(listName), code: 'unsupportedRecord' }));
  }

  private *iterateHiveItems(hive: JsonObject, apiary: JsonObject): Iterable<SourceItem> {
    const names = this.hives.addHive(hive.getValue('id'), hive.getValue('name'), apiary.getValue('name'));
    yield createSourceRow('hives', this.locateNext('hives'), {
      ...names,
      latitude: apiary.getValue('latitude'),
      longitude: apiary.getValue('longitude'),
      status: hive.getValue('status'),
      date: hive.getValue('installationDate'),
      queenYear: hive
        .listObjects('queens')
        .find((queen) => queen.getValue('status') === 'ACTIVE')
        ?.getValue('year'),
      notes: hive.getValue('notes'),
    });

    for (const inspection of hive.listObjects('inspections')) {
      const location = this.locateNext('inspections');
      const [values, remarks] = mapInspection(inspection);
      const isPlanned = /^(SCHEDULED|PENDING|OVERDUE|CANCELLED)$/.test(String(inspection.getValue('status')));
      yield isPlanned
        ? { ...location, code: 'plannedRow' }
        : createSourceRow('visits', location, { ...names, ...values }, remarks);
    }

    for (const action of hive.listObjects('actions')) {
      const location = this.locateNext('actions');
      const details = action.getObject('details').getObject('data');
      const dosage = {
        product: details.getValue('product'),
        dose: details.getValue('quantity'),
        doseUnit: details.getValue('unit'),
      };
      yield action.getValue('type') === 'TREATMENT'
        ? createSourceRow(
            'treatments',
            location,
            { ...names, ...action.getEventValues(), ...dosage },
            details.pickRemarks('duration'),
          )
        : { ...location, code: 'unsupportedRecord' };
    }
    yield* this.listUnsupportedItems(hive, 'measurements');
  }

  /** Makes one harvest per hive when each hive's share is known, and otherwise one for the total. */
  private *iterateHarvestItems(harvest: JsonObject, apiary: JsonObject): Iterable<SourceItem> {
    const location = this.locateNext('harvests');
    const shares = harvest.listObjects('harvestHives');
    const findNames = (share: JsonObject) => this.hives.findNames(share.getValue('hiveId'));
    const createHarvest = (names: FieldValues | undefined, source: JsonObject, weightName: string) => {
      const amount = source.getValue(weightName);
      const weight = amount && `${amount} ${source.getValue(`${weightName}Unit`) ?? 'kg'}`;
      return createSourceRow(
        'harvests',
        location,
        { ...names, ...harvest.getEventValues(), weight },
        source.pickRemarks('framesTaken'),
      );
    };
    if (shares.length > 0 && shares.every((share) => share.getValue('honeyAmount'))) {
      yield* shares.map((share) => createHarvest(findNames(share), share, 'honeyAmount'));
      return;
    }
    const hivesInApiary = shares.map(findNames).filter((names) => names?.apiary === apiary.getValue('name'));
    const hive = hivesInApiary.map((names) => names?.hive).join('\n');
    yield createHarvest({ hive, apiary: apiary.getValue('name') }, harvest, 'totalWeight');
  }
}

/** @param document the parsed `data.json` */
export function recognizeHivePal(document: unknown): VendorExport | null {
  const root = new JsonObject(document);
  if (!/^1(\.|$)/.test(String(root.getValue('version')))) return null;
  return { source: 'hivePal', items: new HivePalMapper().iterateItems(root.listObjects('apiaries')) };
}
