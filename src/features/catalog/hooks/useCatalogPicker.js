import { useDialogs } from '../../../ui/dialogs/useDialogs';
import CatalogPicker from '../components/CatalogPicker';

/** Returns `pickRecord(collection, title)`, which resolves to the chosen record or undefined. */
export function useCatalogPicker() {
  const { showSheet } = useDialogs();
  return (collection, title) =>
    showSheet({
      title,
      isTall: true,
      renderContent: (close) => <CatalogPicker collection={collection} onSelect={close} />,
    });
}
