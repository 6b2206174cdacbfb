import { foldText } from '../strings';
import { type Cell, splitWords } from './cells';
import { findUnit } from './parse-number';
import { createScaleOutOf } from './parse-words';
import { type ImportField, isScoreField, type ScoreScale, type UnitName } from './protocol';

const MAX_HEADER_LENGTH = 200;
const FILLER_WORD = /^(d|de|des|du|l|la|le|les|en|of|the|score|rating|level|niveau)$/;
const UNIT_SUFFIX = '(?:in)?(kgs?|kilos?|lbs?|pounds|livres|g|gram(?:me)?s)?';
const DEGREE_SUFFIX = '(?:deg)?(c|f|celsius|fahrenheit)?';
const IDENTIFIER = '(?:id|n|no|nr|num|number|numero|name|nom|code|tag|label)';
const SCALE_PATTERN = /\b(\d)\s*(?:-|–|_|to|a|\.\.)\s*(\d{1,3})\b|(?:\/|\bsur\b|\bout of\b)\s*(\d{1,3})\b/;
/** A count or a measure, which is never a score. */
const COUNT_PATTERN = /frame|cadre|seam|comb|count|number|nombre|\b(nb|fob|kg|lbs?|cm|dm)\b|%/;
const GENTLENESS = 'gentleness|calmness|calm|docility|douceur|calme|docilite';
const TEMPERAMENT = 'temper|temperament|behaviou?r|comportement|humeur|caractere';
const HARVEST_WEIGHT =
  '(?:honey|harvest(?:ed)?|yield|amount|quantity|qty|quantite|qte|miel|recoltee?s?|production|rendement)';

/** Tried in order, against the header's words joined without spaces. */
const FIELD_PATTERNS = Object.entries<string>({
  hive: `${IDENTIFIER}?(?:hives?|beehive|colony|colonies?|ruches?)${IDENTIFIER}?|tag${IDENTIFIER}?`,
  apiary: `${IDENTIFIER}?(?:apiary|yard|beeyard|site|location|rucher|emplacement|lieu)${IDENTIFIER}?`,
  endDate: '(?:date)?(?:end|ended|removed|removal|until|fin|retrait)(?:traitement|date|on)?',
  date: '(?:date|day|jour|datetime|date(?:et)?heure|timestamp|horodatage|at|when|unixtime|createdat)(?:utc|local)?|(?:visit|inspection|harvest|treatment|reading|start|started|installed|installation)(?:date|on)|date(?:visite?|inspection|recolte|harvest|traitement|treatment|pesee|debut|pose|installation|installed|creation)|start|debut|installed',
  time: 'time|hour|heure|starttime|heurevisite',
  sourceId:
    '(?:visit|inspection|record|harvest|treatment|entry)?(?:id|uuid)|(?:id|n|no|numero)(?:visite|inspection)|identifiant',
  population: '(?:colony|hive)?strength|population|pop|force(?:colonie)?',
  brood: 'brood(?:pattern|quality)?|(?:qualite)?couvain',
  reserves: '(?:honey|food)?(?:stores|reserves?)|food|provisions?|nourriture|reservesmiel',
  aggressiveness: `aggressiveness|aggression|defensiveness|agg?ressivite|${GENTLENESS}|${TEMPERAMENT}`,
  swarming: 'swarm(?:ing)?(?:signs?)?|(?:signes?)?essaimage',
  queenYear: 'queen(?:birth)?year|queenborn|(?:annee|millesime)reine',
  queenSeen: 'queen(?:seen|sighted|spotted|found)?|(?:saw|seen)queen|reine(?:vue|observee)?',
  eggsSeen: 'eggs(?:seen|present)?|oeufs(?:vus)?|ponte',
  hornetsSeen: 'hornets?(?:seen)?|frelons?(?:vus)?',
  honeyType: 'honeytype|typehoney|typemiel|variety|variete|floralsource|origineflorale|crop|miellee|appellation',
  weight: `(?:net|total|hive)?${HARVEST_WEIGHT}*(?:weight|mass|poids|masse|pesee)?${HARVEST_WEIGHT}*(?:net|total|ruche)?${UNIT_SUFFIX}(?:honey|miel)?`,
  supers: '(?:number|nombre|nb|no)?(?:supers?|hausses?)(?:count|harvested|recoltees)?',
  tempOut: `(?:t(?:emp|emperature)?(?:out|outside|outdoor|ext|exterieure?|air|ambiante)|(?:outside|outdoor|external|ambient|air)temp(?:erature)?)${DEGREE_SUFFIX}`,
  tempIn: `(?:t(?:emp|emperature)?(?:i|in|inside|int|interne|interieure?|ruche|couvain)|(?:inside|internal|hive|brood)temp(?:erature)?)${DEGREE_SUFFIX}`,
  battery: 'battery|batterie',
  hiveType: '(?:hive)?(?:type|model)|(?:type|modele|format)(?:ruche|hive)?',
  origin: 'origine?|provenance|source',
  status: '(?:hive)?status|statut|etat',
  latitude: 'lat|latt?itude',
  longitude: 'lon|lng|long|longitude',
  product: `${IDENTIFIER}?(?:product|medicine|medication|treatment|produit|medicament|traitement)(?:name|used|utilise)?`,
  substance: '(?:active)?(?:substance|ingredient)(?:active)?|matiereactive|principeactif|molecule',
  dose: '(?:dose|dosage|posologie)(?:ml|g)?',
  doseUnit: '(?:dose)?unite?s?',
  batch: `${IDENTIFIER}?(?:batch|lot)${IDENTIFIER}?`,
  supplier: 'supplier|vendor|fournisseur',
  withdrawalDays: '(?:withdrawal(?:period|time)?|(?:delai|temps)attente)(?:days|jours)?',
  vet: 'vet|veterinarian|veterinaire',
  prescription: `${IDENTIFIER}?(?:prescription|ordonnance)${IDENTIFIER}?`,
  notes: '(?:report|visit|inspection)?(?:notes?|comments?|commentaires?|remarks?|remarques?|observations?)',
}).map(([field, pattern]) => ({ field: field as ImportField, pattern: new RegExp(`^(?:${pattern})$`) }));

const PLAIN_TEMPERATURE = new RegExp(`^temp(?:erature)?${DEGREE_SUFFIX}$`);
const PLAIN_IDENTIFIER = new RegExp(`^${IDENTIFIER}$`);

function foldHeader(header: Cell): string {
  return foldText(String(header).slice(0, MAX_HEADER_LENGTH)).replace(/_/g, ' ');
}

/** Ignores case, accents, punctuation, filler words, a scale, and anything in brackets. */
function toHeaderKey(header: Cell): string {
  const text = foldHeader(header)
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(SCALE_PATTERN, ' ');
  return splitWords(text)
    .filter((word) => !FILLER_WORD.test(word))
    .join('');
}

/** "Temperature" alone does not say whether it was measured inside the hive. */
export const isPlainTemperature = (header: Cell) => PLAIN_TEMPERATURE.test(toHeaderKey(header));
/** "Name" or "No.", which name the hive in a list of hives. */
export const isPlainIdentifier = (header: Cell) => PLAIN_IDENTIFIER.test(toHeaderKey(header));
/** A high number means a gentle colony. */
export const isGentleness = (header: Cell) => new RegExp(GENTLENESS).test(toHeaderKey(header));
/** Keepers score these in either direction. */
export const isTemperament = (header: Cell) => new RegExp(TEMPERAMENT).test(toHeaderKey(header));
export const mentionsHarvest = (text: Cell) => new RegExp(HARVEST_WEIGHT).test(foldHeader(text));
export const mentionsUtc = (header: Cell) => /utc|gmt/i.test(String(header));

export function guessField(header: Cell): ImportField | undefined {
  const key = toHeaderKey(header);
  if (PLAIN_TEMPERATURE.test(key)) return 'tempOut';
  const field = key ? FIELD_PATTERNS.find(({ pattern }) => pattern.test(key))?.field : undefined;
  return isScoreField(field) && COUNT_PATTERN.test(foldHeader(header)) ? undefined : field;
}

export function guessUnit(header: string, field: ImportField): UnitName | undefined {
  const key = toHeaderKey(header);
  const patterns = [PLAIN_TEMPERATURE, ...FIELD_PATTERNS.map(({ pattern }) => pattern)];
  const attachedUnits = patterns.flatMap((pattern) => pattern.exec(key)?.[1] ?? []);
  // A lone letter is a unit only in brackets or after a degree sign: "Hive F" is a name.
  const words = foldHeader(header).match(/[a-z]{2,}|[([°]\s*[a-z]\b/g) ?? [];
  return findUnit(field, [...attachedUnits, ...words.flatMap(splitWords)]);
}

export function guessScale(header: string): ScoreScale | undefined {
  const [, min, max, denominator] = SCALE_PATTERN.exec(foldHeader(header)) ?? [];
  const scale = denominator ? createScaleOutOf(Number(denominator)) : { min: Number(min), max: Number(max) };
  return scale.min < scale.max ? scale : undefined;
}

const MEASURE_PHRASE =
  /(?:^|[\s_])((?:(?:inside|outside) )?(?:weight|poids|masse|temp(?:[eé]rature)?)(?: (?:in|out|int[eé]rieure|ext[eé]rieure))?)(?: (?:of|de la|de))?(?=$|[\s_:(])/i;
const APIARY_PREFIX =
  /^(?!inside|outside)([^«"“]+?)[\s:–-]+(?:(?:in|out)side )?(?:weight|poids|masse|temp[eé]rature)\b/i;
const UNIT_PHRASE = /[([]\s*(?:kg|lbs?|g|°?[cf])\s*[)\]]|[\s_](?:kg|lbs?)\b/gi;

export interface HiveHeader {
  field: ImportField | undefined;
  hiveName: string;
  apiaryName: string;
}

/** Reads the header of a column that belongs to one hive: `H1`, `Weight H1 (kg)`, `Orchard - Poids de « H1 »`. */
export function parseHiveHeader(fullHeader: string): HiveHeader {
  const header = fullHeader.slice(0, MAX_HEADER_LENGTH).normalize().replace(/\s+/g, ' ');
  const field = guessField(MEASURE_PHRASE.exec(header)?.[1] ?? '');
  const quotedName = /[«"“](.+?)[»"”]/.exec(header)?.[1];
  if (quotedName) return { field, hiveName: quotedName.trim(), apiaryName: APIARY_PREFIX.exec(header)?.[1] ?? '' };
  const remainder = header.replace(MEASURE_PHRASE, ' ').replace(UNIT_PHRASE, '');
  return { field, hiveName: guessField(header) ? '' : remainder.replace(/^[\s_:–-]+|[\s_:–-]+$/g, ''), apiaryName: '' };
}
