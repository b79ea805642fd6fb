import orderBy from 'lodash/orderBy';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../../sync/hooks';
import Button from '../../../../ui/Button';
import MiniMap from '../../../../ui/map/MiniMap';
import Notice from '../../../../ui/Notice';
import Section from '../../../../ui/Section';
import { spacing } from '../../../../ui/theme';
import LocationBody from '../../../catalog/components/LocationBody';
import LocationHero from '../../../catalog/components/LocationHero';

/** The location's page as travelers will see it, for a tall sheet. */
export default function LocationPreview({ location, links, onPublish }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rankedLinks = orderBy(links, 'show.popularity', 'desc');
  const mediaTypes = rankedLinks.map(({ show }) => show.media_type);
  return (
    <>
      <ScrollView tabIndex={0}>
        <LocationHero location={location} />
        <View style={styles.content}>
          {links.length === 0 && <Notice message={t('admin.editor.noLinks')} />}
          <LocationBody location={location} links={rankedLinks} />
          <Section title={t('locations.onMap')}>
            <MiniMap pins={[{ ...location, media_types: mediaTypes }]} />
          </Section>
        </View>
      </ScrollView>
      {onPublish && (
        <View style={[styles.content, styles.footer]}>
          {!isOnline && <Notice tone="offline" message={t('errors.offline')} />}
          <Button label={t('admin.editor.publish')} disabled={!isOnline} onPress={onPublish} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
