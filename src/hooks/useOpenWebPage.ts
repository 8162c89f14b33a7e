import { showErrorToast } from '@/store/toastStore';

import { presentSystemModal } from './useModalQueue';
import { useServices } from './useServices';

/** Returns a function that opens `url` in the in-app browser, and shows a toast if that fails. */
export function useOpenWebPage(): (url: string) => void {
  const { linkOpener } = useServices();
  return (url) => {
    presentSystemModal(() => linkOpener.openWebPage(url)).catch(() =>
      showErrorToast('That page couldn’t be opened.'),
    );
  };
}
