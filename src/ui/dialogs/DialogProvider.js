import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { navigationRef } from '../../core/navigation';
import Sheet from './Sheet';

export const DialogContext = createContext(null);

/**
 * Shows a stack of sheets above the app. They are views rather than native modals, because iOS
 * cannot present a picker or share sheet while a native modal is closing.
 */
export default function DialogProvider({ children }) {
  const [sheets, setSheets] = useState([]);
  const lastKey = useRef(0);

  const showSheet = useCallback(
    (options) =>
      new Promise((resolve) => {
        lastKey.current += 1;
        const key = lastKey.current;
        function close(result) {
          setSheets((current) => current.filter((sheet) => sheet.key !== key));
          resolve(result);
        }
        Keyboard.dismiss();
        Toast.hide();
        const routeKey = navigationRef.getCurrentRoute()?.key;
        setSheets((current) => [...current, { ...options, key, routeKey, close }]);
      }),
    [],
  );

  // A sheet belongs to the screen that opened it.
  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const routeKey = navigationRef.getCurrentRoute()?.key;
        sheets.filter((sheet) => sheet.routeKey !== routeKey).forEach((sheet) => sheet.close());
      }),
    [sheets],
  );

  return (
    <DialogContext value={showSheet}>
      {/* A collapsable view would detach and reattach every screen when aria-hidden changes. */}
      <View collapsable={false} aria-hidden={sheets.length > 0} style={styles.content}>
        {children}
      </View>
      {sheets.map(({ key, title, isTall, close, renderContent }) => (
        <Sheet key={key} title={title} isTall={isTall} onClose={close}>
          {renderContent(close)}
        </Sheet>
      ))}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
