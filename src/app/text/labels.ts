import { defineText } from '../../domain/text/define-text';

export const labels = defineText({
  en: {
    title: 'QR labels',
    hiveTitle: 'QR label',
    preview: 'Preview of the label of {{name}}',
    labelCount_one: '{{count}} label',
    labelCount_other: '{{count}} labels',
    pageCount_one: '{{count}} page (A4)',
    pageCount_other: '{{count}} pages (A4)',
    purpose:
      'Scan a label from Home or Search to open its hive, even with no signal. It still works after a move or a new name.',
    printHint:
      'Print at 100%, on weatherproof 99.1 × 67.7 mm labels (8 a sheet), or on plain paper to cut and laminate.',
    download: 'Get the PDF',
    scan: {
      title: 'Scan a label',
      camera: 'Camera view',
      hint: 'Point the camera at a hive’s label.',
      printHint: 'To print labels, open an apiary’s menu.',
      foreignCode: 'This code is not a Hivelog label.',
      unknownHive: 'This hive is not on this device. It may be deleted, not shared with you, or not synced yet.',
      findByName: 'Find a hive by name',
      denied: {
        title: 'The camera is turned off',
        message: 'Allow the camera for Hivelog in the settings of your phone or browser, then try again.',
      },
      unavailable: {
        title: 'No camera is available',
        message: 'Check that this device has a camera, and that no other app is using it.',
      },
    },
  },
  fr: {
    title: 'Étiquettes QR',
    hiveTitle: 'Étiquette QR',
    preview: 'Aperçu de l’étiquette de {{name}}',
    labelCount_one: '{{count}} étiquette',
    labelCount_other: '{{count}} étiquettes',
    pageCount_one: '{{count}} page A4',
    pageCount_other: '{{count}} pages A4',
    purpose:
      'Scannez une étiquette depuis l’accueil ou la recherche pour ouvrir sa ruche, même sans réseau. Elle reste valable si la ruche change de rucher ou de nom.',
    printHint:
      'Imprimez à 100\u00a0%, sur des étiquettes d’extérieur de 99,1 × 67,7 mm (8 par planche), ou sur du papier à découper et à plastifier.',
    download: 'Obtenir le PDF',
    scan: {
      title: 'Scanner une étiquette',
      camera: 'Vue de l’appareil photo',
      hint: 'Visez l’étiquette d’une ruche.',
      printHint: 'Pour imprimer des étiquettes, ouvrez le menu d’un rucher.',
      foreignCode: 'Ce code n’est pas une étiquette Hivelog.',
      unknownHive:
        'Cette ruche n’est pas sur cet appareil. Elle est peut-être supprimée, non partagée avec vous ou pas encore synchronisée.',
      findByName: 'Chercher une ruche par son nom',
      denied: {
        title: 'L’appareil photo est désactivé',
        message: 'Autorisez-le pour Hivelog dans les réglages du téléphone ou du navigateur, puis réessayez.',
      },
      unavailable: {
        title: 'Aucun appareil photo disponible',
        message: 'Vérifiez que cet appareil en possède un, et qu’aucune autre application ne l’utilise.',
      },
    },
  },
});
