import { useSnackbar } from '@/components/overlays/snackbar-context';
import { describeSaveError } from '@/ui/error-messages';

/** Resolves to false, after telling the user why, when `save` rejects. */
type RunSave = (save: () => Promise<unknown>) => Promise<boolean>;

/** For writes outside a form. A form shows the failure beside its Save button instead. */
export function useSaveRunner(): RunSave {
  const showSnackbar = useSnackbar();
  return async (save) => {
    try {
      await save();
      return true;
    } catch (error) {
      showSnackbar({ text: 'Could not save', detail: describeSaveError(error), isError: true });
      return false;
    }
  };
}
