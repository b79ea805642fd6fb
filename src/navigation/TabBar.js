import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import { colors } from '../ui/theme';
import Touchable from '../ui/Touchable';

export default function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();

  function selectTab({ key, name }) {
    // useScrollToTop listens to this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, labelKey }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(state.routes[index])}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center' },
});
