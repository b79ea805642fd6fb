import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import { DialogContext } from './DialogProvider';
import TextPrompt from './TextPrompt';

/** Returns the app's dialogs. Each resolves when it closes; a dismissal resolves to undefined. */
export function useDialogs() {
  const { t } = useTranslation();
  const showSheet = useContext(DialogContext);
  return useMemo(
    () => ({
      /** `{ title, isTall, renderContent(close) }`; resolves to the argument of `close`. */
      showSheet,

      /** Resolves to true when the user confirms. */
      confirmAction: ({
        title,
        message,
        confirmLabel,
        cancelLabel = t('common.cancel'),
        isDestructive,
      }) =>
        showSheet({
          title,
          renderContent: (close) => (
            <>
              <AppText>{message}</AppText>
              <ButtonRow>
                <Button variant="secondary" label={cancelLabel} onPress={() => close(false)} />
                <Button
                  variant={isDestructive ? 'danger' : 'primary'}
                  label={confirmLabel}
                  onPress={() => close(true)}
                />
              </ButtonRow>
            </>
          ),
        }),

      /** `items` are <ListRow> props; falsy items are skipped. */
      async showMenu({ title, items }) {
        const selectedItem = await showSheet({
          title,
          renderContent: (close) => (
            <ListGroup>
              {items.filter(Boolean).map((item, index) => (
                <ListRow key={index} trailing={null} {...item} onPress={() => close(item)} />
              ))}
            </ListGroup>
          ),
        });
        await selectedItem?.onPress();
      },

      /** `{ title, label, schema, initialValue }`; resolves to the text that `schema` accepted. */
      promptText: ({ title, ...promptProps }) =>
        showSheet({
          title,
          renderContent: (close) => <TextPrompt {...promptProps} onSubmit={close} />,
        }),
    }),
    [showSheet, t],
  );
}
