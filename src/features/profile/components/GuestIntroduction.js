import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import Button from '../../../ui/Button';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { radii } from '../../../ui/theme';

const BENEFIT_ICONS = {
  saving: 'heart-outline',
  planning: 'git-branch-outline',
  alerts: 'notifications-outline',
  sharing: 'people-outline',
};

export default function GuestIntroduction({ onSignIn }) {
  const { t } = useTranslation();
  return (
    <>
      <Artwork scene="griffith-observatory" palette="dusk" style={styles.picture} />
      <AppText role="heading" aria-level={2} variant="title">
        {t('profile.guest.headline')}
      </AppText>
      <AppText>{t('profile.guest.message')}</AppText>
      <Button label={t('common.signIn')} onPress={onSignIn} />
      <ListGroup>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow key={name} icon={icon} title={t(`profile.guest.benefits.${name}`)} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.6, borderRadius: radii.sheet },
});
