import type { Language } from '../language';
import { defineText } from '../text/define-text';
import type { Alert, AlertCause } from './finding';

interface AlertTextParams {
  hiveName: string;
  value: string;
  time: string;
}

const ALERT_TEXT = defineText({
  en: {
    facts: {
      weightDrop: ({ hiveName, value, time }: AlertTextParams) => `${hiveName} lost ${value} at ${time}.`,
      weightRise: ({ hiveName, value, time }: AlertTextParams) => `${hiveName} gained ${value} at ${time}.`,
      tempIn: ({ hiveName, value, time }: AlertTextParams) => `${hiveName} was ${value} inside at ${time}.`,
    },
    causes: {
      swarm: 'Likely a swarm.',
      hiveGone: 'The hive may be gone or knocked over.',
      nightChange: 'Unusual at night: go and check it.',
      unexplained: 'Go and check it, unless that was you.',
      temperatureFault: 'Check the colony and the probe.',
      unsettled: 'The weight is still changing.',
      handling: 'Looks like work on the hive.',
      dailyCycle: 'Not unusual for this hive.',
      briefTemperature: 'It will ring if that lasts.',
      alreadyReported: 'Already reported.',
    } satisfies Record<AlertCause, string>,
  },
  fr: {
    facts: {
      weightDrop: ({ hiveName, value, time }) => `${hiveName} a perdu ${value} à ${time}.`,
      weightRise: ({ hiveName, value, time }) => `${hiveName} a pris ${value} à ${time}.`,
      tempIn: ({ hiveName, value, time }) => `Il faisait ${value} dans ${hiveName} à ${time}.`,
    },
    causes: {
      swarm: 'Essaimage probable.',
      hiveGone: 'La ruche a peut-être disparu ou été renversée.',
      nightChange: 'C’est inhabituel la nuit\u00a0: allez vérifier.',
      unexplained: 'Allez vérifier, sauf si c’était vous.',
      temperatureFault: 'Vérifiez la colonie et la sonde.',
      unsettled: 'Le poids varie encore.',
      handling: 'Sans doute une intervention sur la ruche.',
      dailyCycle: 'Rien d’inhabituel pour cette ruche.',
      briefTemperature: 'L’alerte sonnera si cela dure.',
      alreadyReported: 'Déjà signalé.',
    },
  },
});

export interface AlertFormats {
  language: Language;
  formatWeight(kilograms: number): string;
  formatTemperature(celsius: number): string;
  formatTime(instant: number): string;
}

/** The two sentences of an alert, the same in a push and in the app. */
export function describeAlert(
  { kind, cause, value, at, eventAt }: Pick<Alert, 'kind' | 'cause' | 'value' | 'at' | 'eventAt'>,
  hiveName: string,
  { language, formatWeight, formatTemperature, formatTime }: AlertFormats,
): { fact: string; explanation: string } {
  const { facts, causes } = ALERT_TEXT[language];
  const formatValue = kind === 'tempIn' ? formatTemperature : formatWeight;
  return {
    fact: facts[kind]({ hiveName, value: formatValue(value), time: formatTime(eventAt ?? at) }),
    explanation: causes[cause],
  };
}
