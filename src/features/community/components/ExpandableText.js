import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import { sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import { getExcerpt } from '../services/postText';

/** Text that shows only its excerpt until it is expanded. */
export default function ExpandableText({ text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text]);
  const excerpt = getExcerpt(text);
  return (
    <View>
      <AppText selectable>{isExpanded ? text : excerpt}</AppText>
      {excerpt !== text && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="smallLabel" color="muted">
            {isExpanded ? t('community.post.showLess') : t('community.post.readMore')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
});
