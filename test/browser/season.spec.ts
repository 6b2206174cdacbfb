import { MINUTE_MS } from '../../src/domain/time';
import {
  addPhotos,
  chooseOption,
  fillField,
  getScreen,
  goOffline,
  goOnline,
  pressButton,
  selectTab,
  signIn,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';

test.use({ locale: 'fr-FR', viewport: { width: 360, height: 640 } });

const getButton = (page, name) => page.getByRole('button', { name });
const toggleCheckbox = (page, name) => page.getByRole('checkbox', { name }).click();
const saveForm = (page) => pressButton(page, 'Enregistrer');
const openApiary = (page) => pressButton(page, /^Le jardin/);

/** The app reads the clock once a minute. */
async function advanceToDay(page, day) {
  await page.clock.setSystemTime(new Date(`${day}T12:00Z`));
  await page.clock.fastForward(MINUTE_MS);
}

async function openHive(page, name) {
  await openApiary(page);
  await pressButton(page, new RegExp(`^${name}`));
}

async function goBackTo(page, title) {
  await pressButton(page, 'Retour');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

async function closeHive(page) {
  await goBackTo(page, 'Le jardin');
  await goBackTo(page, 'Accueil');
}

async function browseEmptyAccount(page, user) {
  await page.goto('/');
  await auditScreen(page, 'Recevoir un code');
  await signIn(page, user);
  for (const [tabName, expectedText] of [
    ['Tâches', 'Rien de prévu'],
    ['Récoltes', 'Pas encore de récolte'],
    ['Inventaire', 'Pas encore de matériel'],
    ['Réglages', 'Langue et unités'],
    ['Accueil', 'Votre carnet est prêt'],
  ]) {
    await selectTab(page, tabName);
    await auditScreen(page, expectedText);
  }
}

async function createApiaryAndHives(page) {
  await pressButton(page, 'Ajouter votre premier rucher');
  await saveForm(page);
  await auditScreen(page, 'Ce champ est obligatoire.');
  await fillField(page, 'Nom', 'Le jardin');
  await fillField(page, 'Coordonnées', '45.764, 4.835');
  await saveForm(page);
  await auditScreen(page, 'Pas encore de ruche ici');
  for (const name of ['Capucine', 'Marguerite']) {
    await pressButton(page, 'Ajouter une ruche');
    await fillField(page, 'Nom ou numéro', name);
    await chooseOption(page, '2024');
    await chooseOption(page, 'Achat');
    await auditScreen(page, 'Nouvelle ruche');
    await saveForm(page);
  }
  await auditScreen(page, 'MargueriteJamais visitée');
  await expect(getButton(page, 'Faire la tournée')).toBeHidden();
  await goBackTo(page, 'Accueil');
  await expect(getButton(page, 'Scanner une étiquette')).toBeHidden();
}

async function addEquipment(page) {
  await selectTab(page, 'Inventaire');
  await pressButton(page, 'Ajouter du matériel');
  await chooseOption(page, 'Hausses');
  await fillField(page, 'Quantité', '4');
  await auditScreen(page, 'Nouveau matériel');
  await saveForm(page);
  await auditScreen(page, /2colonies vivantes.*Hausses4 en état/);
  await selectTab(page, 'Accueil');
}

async function recordFirstVisit(page) {
  await openHive(page, 'Capucine');
  await auditScreen(page, 'Rien de noté pour l’instant');
  await pressButton(page, 'Faire une visite');
  await auditScreen(page, 'Très faible');
  for (const answer of ['3 Moyenne', '4 Beau', '3 Suffisantes', '2 Calme', 'Aucun signe', 'Reine vue'])
    await chooseOption(page, answer);
  await fillField(page, 'Notes', 'Pollen de pissenlit à l’entrée, cinq cadres de couvain.');
  await addPhotos(page, 1);
  await toggleCheckbox(page, 'Créer une tâche de suivi');
  await auditScreen(page, 'Photos (1 sur 10)');
  await saveForm(page);
  await auditScreen(page, /En forme.*Pollen de pissenlit.*En attente/);
  await closeHive(page);
}

async function recordFollowUpVisit(page) {
  await auditScreen(page, /Visite de contrôle.*En retard · Hier/);
  await pressButton(page, 'Visite Capucine');
  await auditScreen(page, 'MoyenneDernière fois');
  for (const answer of ['5 Très forte', '5 Abondant', '4 Bonnes', '3 Nerveuse', 'Cellules royales', 'Reine non vue'])
    await chooseOption(page, answer);
  await toggleCheckbox(page, 'Hausse posée');
  await toggleCheckbox(page, 'Contrôler la ponte · 18 mai');
  await auditScreen(page, 'Cellules royales le 28 avr.');
  await saveForm(page);
  await auditScreen(page, '1 urgente · 1 non visitée');
  await expect(getScreen(page)).not.toContainText('Visite de contrôle');
}

async function completeSuggestedTask(page) {
  await selectTab(page, 'Tâches');
  await auditScreen(page, /Aujourd’hui1 tâche.*Contrôler la ponte/);
  await pressButton(page, /^Contrôler la ponte/);
  await auditScreen(page, 'Reporter de');
  await pressButton(page, 'Faire une visite');
  await chooseOption(page, '4 Forte');
  await chooseOption(page, '3 Moyen');
  await selectTab(page, 'Essaimage');
  await chooseOption(page, 'Aucun signe');
  await saveForm(page);
  await expect(getScreen(page)).toContainText('Rien de prévu');
}

async function planDeclaration(page) {
  await pressButton(page, 'Ajouter une tâche');
  await chooseOption(page, 'Déclaration');
  await page.getByLabel('Échéance').fill('2024-09-01');
  await chooseOption(page, 'Chaque année');
  await auditScreen(page, 'Nouvelle tâche');
  await saveForm(page);
  await selectTab(page, 'Calendrier');
  await auditScreen(page, 'mai 2024');
  await selectTab(page, 'Liste');
  await pressButton(page, 'Filtres');
  await auditScreen(page, 'Afficher 1 tâche');
  await pressButton(page, 'Fermer');
  await selectTab(page, 'Accueil');
}

async function recordHarvest(page) {
  await selectTab(page, 'Récoltes');
  await pressButton(page, 'Noter une récolte');
  await fillField(page, 'Poids (kg)', '24,5');
  await auditScreen(page, '12,25 kg par ruche');
  await saveForm(page);
  await auditScreen(page, 'Saison 202424,5 kg');
  await selectTab(page, 'Accueil');
}

async function recordVarroaCount(page) {
  await openHive(page, 'Capucine');
  await pressButton(page, 'Ajouter');
  await auditScreen(page, 'Ajouter à Capucine');
  await pressButton(page, /^Comptage/);
  await chooseOption(page, 'Sucre glace');
  await fillField(page, 'Varroas comptés', '12');
  await auditScreen(page, '4 pour 100 abeilles');
  await saveForm(page);
  await auditScreen(page, 'le seuil de varroas était dépassé');
  await closeHive(page);
}

async function treatAndFeedHives(page) {
  await openApiary(page);
  await pressButton(page, 'Actions du rucher');
  await auditScreen(page, 'Modifier le rucher');
  await pressButton(page, 'Plusieurs ruches à la fois');
  await pressButton(page, 'Traiter');
  await chooseOption(page, 'Apivar');
  await fillField(page, 'Dose par ruche', '2');
  await auditScreen(page, 'Nouveau traitement');
  await saveForm(page);
  await pressButton(page, 'Nourrir');
  await fillField(page, 'Quantité par ruche (L)', '2,5');
  // Undoing the treatment must not pass for cancelling this form. No retry, because the offer expires.
  expect(await getButton(page, 'Annuler').count()).toBe(0);
  await auditScreen(page, '5 L au total');
  await saveForm(page);
  await auditScreen(page, /Pour 2 ruches.*Annuler/);
  await goBackTo(page, 'Le jardin');
  await auditScreen(page, /Capucine.*Apivar.*Marguerite.*Apivar/);
  await goBackTo(page, 'Accueil');
}

async function completeAutumnTasks(page) {
  await auditScreen(page, /Déclaration.*En retard.*Retirer Apivar/);
  await expect(getScreen(page).getByText('Retirer Apivar')).toHaveCount(1);
  await toggleCheckbox(page, 'Retirer Apivar, 2 ruches');
  await expect(getScreen(page)).not.toContainText('Retirer Apivar');
  await pressButton(page, /^Déclaration/);
  await pressButton(page, /^Déclaration annuelle/);
  await auditScreen(page, '2 colonies');
  await goBackTo(page, 'Tâche');
  await pressButton(page, 'Marquer comme faite');
  await openHive(page, 'Capucine');
  await auditScreen(page, /2\slanièresTerminé le 24 oct. 2024/);
  await selectTab(page, 'Courbes');
  await auditScreen(page, 'Population : 4, Forte');
  await selectTab(page, 'Santé');
  await auditScreen(page, 'Sirop lourd2,5 L');
  await closeHive(page);
}

async function recordWinterLoss(page) {
  await openHive(page, 'Marguerite');
  await pressButton(page, 'Ajouter');
  await pressButton(page, /^Reine, division/);
  await chooseOption(page, 'Mortalité');
  await chooseOption(page, 'Famine');
  await auditScreen(page, 'Marguerite ne compte plus comme colonie');
  await saveForm(page);
  await auditScreen(page, /Morte.*Famine/);
  await closeHive(page);
  await selectTab(page, 'Inventaire');
  await pressButton(page, 'Pertes hivernales');
  await auditScreen(page, 'Hiver 2024-202550 %1 perdue sur 2');
  await goBackTo(page, 'Inventaire');
}

async function reviewYear(page) {
  await selectTab(page, 'Récoltes');
  await selectTab(page, 'Ruches');
  await auditScreen(page, 'Capucine · Le jardin12,25 kgMarguerite · Le jardin12,25 kg');
  await selectTab(page, 'Tâches');
  await auditScreen(page, 'Déclaration1er sept. 2025');
  await selectTab(page, 'Accueil');
  await pressButton(page, 'Rechercher');
  await page.getByRole('searchbox').fill('ENTREE');
  await auditScreen(page, /1 résultat.*20 avr. 2024.*pissenlit/);
}

test('a first year with two hives, in French on a small phone', { tag: '@season' }, async ({ page, user }) => {
  test.slow();
  const runStep = (day, performStep) =>
    test.step(`${day}: ${performStep.name}`, async () => {
      await advanceToDay(page, day);
      await performStep(page);
    });

  await page.clock.install({ time: new Date('2024-04-06T08:00Z') });
  await browseEmptyAccount(page, user);
  await runStep('2024-04-06', createApiaryAndHives);
  await runStep('2024-04-07', addEquipment);

  await goOffline(page);
  await runStep('2024-04-20', recordFirstVisit);
  await page.reload();
  await runStep('2024-04-28', recordFollowUpVisit);
  await runStep('2024-05-18', completeSuggestedTask);
  await runStep('2024-05-19', planDeclaration);
  await goOnline(page);
  await waitUntilSynced(page);

  await runStep('2024-07-20', recordHarvest);

  await goOffline(page);
  await runStep('2024-08-12', recordVarroaCount);
  await runStep('2024-08-15', treatAndFeedHives);
  await runStep('2024-10-24', completeAutumnTasks);
  await goOnline(page);
  await waitUntilSynced(page);

  await runStep('2025-02-15', recordWinterLoss);
  await runStep('2025-04-06', reviewYear);
});
