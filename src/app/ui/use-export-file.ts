import { useMutation } from '@tanstack/react-query';
import { isRequestError } from '../data/api/http';
import { useDevice } from '../data/contexts';
import type { ExportedFile } from '../device';
import { useTranslation } from '../text/use-translation';
import { describeRequestError } from './describe-request-error';

/** Returns a mutation that builds a file and hands it to the user. A failure shows as a toast. */
export function useExportFile<Input = void>(buildFile: (input: Input) => Promise<ExportedFile> | ExportedFile) {
  const { t } = useTranslation();
  const { exportFile, showToast } = useDevice();
  return useMutation({
    mutationFn: async (input: Input) => exportFile(await buildFile(input)),
    onError(error) {
      showToast(isRequestError(error) ? describeRequestError(t, error) : t('common.exportFailed'), 'error');
    },
  });
}
