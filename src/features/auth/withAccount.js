import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUid } from '../../sync/userDataSlice';
import EmptyState from '../../ui/EmptyState';
import Screen from '../../ui/Screen';
import Skeleton from '../../ui/Skeleton';
import { selectIsAccountLoaded, selectIsCurator } from './accountSelectors';

/**
 * Wraps a members-only screen. The screen mounts once per uid, after `selectUser` and
 * `selectProfile` have values; a guest gets a sign-in prompt instead.
 */
export function withAccount(ScreenComponent, { isCuratorOnly = false } = {}) {
  return function AccountGate(screenProps) {
    const { t } = useTranslation();
    const uid = useSelector(selectUid);
    const isAccountLoaded = useSelector(selectIsAccountLoaded);
    const isCurator = useSelector(selectIsCurator);

    if (isAccountLoaded && (isCurator || !isCuratorOnly)) {
      return <ScreenComponent key={uid} {...screenProps} />;
    }
    return (
      <Screen title={t('auth.account')}>
        {!uid && (
          <EmptyState
            scene="station"
            title={t('auth.gate.title')}
            message={t('auth.benefits')}
            actionLabel={t('common.signIn')}
            onAction={() => screenProps.navigation.navigate('SignIn')}
          />
        )}
        {uid && !isAccountLoaded && <Skeleton />}
        {isAccountLoaded && <EmptyState scene="studio" message={t('auth.gate.curatorsOnly')} />}
      </Screen>
    );
  };
}
