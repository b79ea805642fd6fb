import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Notice from './Notice';
import { colors } from './theme';
import { useKeyboardHeight } from './useKeyboardHeight';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

function renderNotice({ isVisible, props: { onAction, ...noticeProps } }) {
  function handleAction() {
    Toast.hide();
    onAction();
  }
  return (
    isVisible && (
      <Notice {...noticeProps} onAction={onAction && handleAction} style={styles.toast} />
    )
  );
}

const TOAST_CONFIG = { notice: renderNotice };

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={bottom + keyboardHeight + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', backgroundColor: colors.border, borderColor: colors.borderStrong },
});
