import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../ui/Button';
import Screen from '../../ui/Screen';
import SegmentedControl from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import LocationList from './components/LocationList';
import ModerationList from './components/moderation/ModerationList';

const TAB_NAMES = ['locations', 'moderation'];

export default function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState('locations');
  const openEditor = (locationId) => navigation.navigate('LocationEditor', { locationId });
  const List = tabName === 'locations' ? LocationList : ModerationList;
  return (
    <Screen
      title={t('admin.title')}
      isScrollable={false}
      actions={
        tabName === 'locations' && (
          <Button
            variant="link"
            icon="add"
            label={t('admin.list.new')}
            onPress={() => openEditor()}
          />
        )
      }
    >
      <SegmentedControl
        options={TAB_NAMES.map((value) => ({ value, label: t(`admin.tab.${value}`) }))}
        value={tabName}
        onChange={setTabName}
        style={styles.tabs}
      />
      <List onOpenEditor={openEditor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter },
});
