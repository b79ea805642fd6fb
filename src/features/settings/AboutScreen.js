import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../ui/AppText';
import Artwork from '../../ui/artwork/Artwork';
import Hero from '../../ui/Hero';
import HeroScreen from '../../ui/HeroScreen';
import Icon from '../../ui/Icon';
import ListGroup from '../../ui/ListGroup';
import ListRow from '../../ui/ListRow';
import { openExternalUrl } from '../../ui/openExternalUrl';
import Section from '../../ui/Section';
import ContactRow from './components/ContactRow';

// TMDB's terms prescribe this wording, so it is not translated.
const TMDB_NOTICE = 'This product uses the TMDB API but is not endorsed or certified by TMDB.';

const CREDITS = [
  { id: 'shows', name: 'TMDB', url: 'https://www.themoviedb.org', notice: TMDB_NOTICE },
  {
    id: 'locations',
    name: 'Movie Scene Map',
    url: 'https://github.com/Flightmussy/filmmap-dataset',
  },
  { id: 'cities', name: 'GeoNames', url: 'https://www.geonames.org' },
  { id: 'photos', name: 'Wikimedia Commons', url: 'https://commons.wikimedia.org' },
  { id: 'fonts', name: 'Inter, DM Serif Display', url: 'https://openfontlicense.org' },
  { id: 'icons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
];

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const hero = (
    <Hero picture={<Artwork scene="golden-gate" palette="dusk" style={StyleSheet.absoluteFill} />}>
      <AppText role="heading" variant="display">
        {t('settings.about.title')}
      </AppText>
      <AppText variant="secondary" color="body">
        {t('settings.about.version', { version: Constants.expoConfig.version })}
      </AppText>
    </Hero>
  );
  return (
    <HeroScreen title={t('settings.about.title')} hero={hero}>
      <AppText>{t('settings.about.description')}</AppText>
      <AppText color="muted">{t('settings.about.modelWritten')}</AppText>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          title={t('settings.legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ContactRow />
      </ListGroup>
      <Section title={t('settings.about.credits')}>
        <ListGroup>
          {CREDITS.map(({ id, name, url, notice }) => (
            <ListRow
              key={id}
              role="link"
              title={name}
              subtitle={[t(`settings.credits.${id}`), notice].filter(Boolean).join('\n')}
              trailing={<Icon name="open-outline" size={18} color="muted" />}
              onPress={() => openExternalUrl(url)}
            />
          ))}
        </ListGroup>
      </Section>
    </HeroScreen>
  );
}
