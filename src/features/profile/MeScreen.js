import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUid } from '../../sync/userDataSlice';
import IconButton from '../../ui/IconButton';
import Screen from '../../ui/Screen';
import { favoriteList } from '../favorites/favoriteList';
import { watchlist } from '../watchlist/watchlist';
import AccountLinks from './components/AccountLinks';
import FavoritePreview from './components/FavoritePreview';
import GuestIntroduction from './components/GuestIntroduction';
import ProfileHeader from './components/ProfileHeader';
import SavedListSection from './components/SavedListSection';
import WatchlistPreview from './components/WatchlistPreview';

export default function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  if (!uid) {
    return (
      <Screen isTab title={t('profile.tab')} actions={settingsButton}>
        <GuestIntroduction onSignIn={() => navigation.navigate('SignIn')} />
      </Screen>
    );
  }
  return (
    <Screen key={uid}>
      <ProfileHeader action={settingsButton} />
      <SavedListSection
        savedList={favoriteList}
        ItemComponent={FavoritePreview}
        title={t('favorites.title')}
        emptyState={{
          scene: 'tower-bridge',
          title: t('favorites.emptyTitle'),
          message: t('favorites.emptyMessage'),
        }}
        onOpen={() => navigation.navigate('Favorites')}
      />
      <SavedListSection
        savedList={watchlist}
        ItemComponent={WatchlistPreview}
        title={t('watchlist.title')}
        emptyState={{
          scene: 'studio',
          title: t('watchlist.emptyTitle'),
          message: t('watchlist.emptyMessage'),
        }}
        onOpen={() => navigation.navigate('Watchlist')}
      />
      <AccountLinks />
    </Screen>
  );
}
