import { defineText } from '../../domain/text/define-text';

export const recordTypes = defineText({
  en: {
    profiles: 'Settings',
    apiaries: 'Apiary',
    hives: 'Hive',
    moves: 'Move',
    visits: 'Visit',
    photos: 'Photo',
    honey_flows: 'Honey flow',
    harvests: 'Harvest',
    tasks: 'Task',
    inventory_items: 'Equipment',
    sensors: 'Scale',
    alerts: 'Alert',
    shares: 'Share',
  },
  fr: {
    profiles: 'Réglages',
    apiaries: 'Rucher',
    hives: 'Ruche',
    moves: 'Transhumance',
    visits: 'Visite',
    photos: 'Photo',
    honey_flows: 'Miellée',
    harvests: 'Récolte',
    tasks: 'Tâche',
    inventory_items: 'Matériel',
    sensors: 'Balance',
    alerts: 'Alerte',
    shares: 'Partage',
  },
});
