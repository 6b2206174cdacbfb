import { render, screen } from '@testing-library/react-native';
import { TranslationProvider } from '../../src/app/text/use-translation';
import { DelayedSpinner } from '../../src/app/ui/delayed-spinner';

test('the spinner appears only after a delay', async () => {
  render(
    <TranslationProvider initialLanguage="fr">
      <DelayedSpinner />
    </TranslationProvider>,
  );
  expect(screen.queryByLabelText('Chargement')).not.toBeOnTheScreen();
  expect(await screen.findByLabelText('Chargement')).toBeOnTheScreen();
});
