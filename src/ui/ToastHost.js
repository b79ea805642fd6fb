import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Notice from './Notice';
import { colors } from './theme';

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
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', backgroundColor: colors.border, borderColor: colors.borderStrong },
});
