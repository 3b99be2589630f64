import { useSnackbar } from './useSnackbar';
import { useAdapters } from './useStores';

export function useCopyText(): (text: string, confirmation: string) => void {
  const { clipboard } = useAdapters();
  const showMessage = useSnackbar();
  return (text, confirmation) =>
    void clipboard.copyText(text).then(() => showMessage(confirmation));
}
