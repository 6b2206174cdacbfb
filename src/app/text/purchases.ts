import { defineText } from '../../domain/text/define-text';

export const purchases = defineText({
  en: {
    title: 'Medicine purchases',
    add: 'Add a purchase',
    emptyTitle: 'No purchases yet',
    emptyMessage: 'Enter a batch and its supplier once, then choose it in each treatment.',
    quantity: 'Quantity bought',
    purchasedOn: 'Bought on',
    expiresOn: 'Expiry date',
    supplierAddress: 'Supplier’s address',
    proof: 'Invoice or receipt number',
    leftovers: 'Leftovers',
    disposedOn: 'Disposed of on',
    notDisposed: 'None disposed of',
    disposedQuantity: 'Quantity disposed of',
    disposalMethod: 'How they were disposed of',
    disposed: 'Leftovers disposed of',
    expired: 'Expired',
    inUse_one:
      'Used in {{count}} treatment, which follows your corrections. Delete that treatment first to delete this purchase.',
    inUse_other:
      'Used in {{count}} treatments, which follow your corrections. Delete them first to delete this purchase.',
    delete: 'Delete purchase',
    deleted: 'Purchase deleted',
  },
  fr: {
    title: 'Achats de médicaments',
    add: 'Ajouter un achat',
    emptyTitle: 'Aucun achat',
    emptyMessage: 'Saisissez un lot et son fournisseur une seule fois, puis choisissez-le à chaque traitement.',
    quantity: 'Quantité achetée',
    purchasedOn: 'Date d’achat',
    expiresOn: 'Date de péremption',
    supplierAddress: 'Adresse du fournisseur',
    proof: 'Numéro de facture ou de ticket',
    leftovers: 'Restes',
    disposedOn: 'Date d’élimination',
    notDisposed: 'Rien d’éliminé',
    disposedQuantity: 'Quantité éliminée',
    disposalMethod: 'Mode d’élimination',
    disposed: 'Restes éliminés',
    expired: 'Périmé',
    inUse_one:
      'Utilisé dans {{count}} traitement, qui suit vos corrections. Supprimez-le d’abord pour supprimer cet achat.',
    inUse_other:
      'Utilisé dans {{count}} traitements, qui suivent vos corrections. Supprimez-les d’abord pour supprimer cet achat.',
    delete: 'Supprimer l’achat',
    deleted: 'Achat supprimé',
  },
});
