import { useDialogs } from '../../../ui/dialogs/useDialogs';
import CatalogPicker from '../components/CatalogPicker';

/** Returns `pickRecord(collection, title, pickerProps)`; it resolves to a record or undefined. */
export function useCatalogPicker() {
  const { showSheet } = useDialogs();
  return (collection, title, pickerProps) =>
    showSheet({
      title,
      isTall: true,
      renderContent: (close) => (
        <CatalogPicker collection={collection} onSelect={close} {...pickerProps} />
      ),
    });
}
