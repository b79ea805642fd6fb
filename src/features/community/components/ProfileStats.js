import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StatRow from '../../../ui/StatRow';

export default function ProfileStats({ profile, onPostsPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStat = (name, count, onPress) => ({
    label: t(`community.stat.${name}`, { count }),
    value: count,
    onPress,
  });
  const getRelationStat = (relation, count) =>
    getStat(relation, count, () =>
      navigation.navigate('FollowList', { profileId: profile.id, relation }),
    );
  return (
    <StatRow
      stats={[
        getStat('posts', profile.post_count, onPostsPress),
        getRelationStat('followers', profile.follower_count),
        getRelationStat('following', profile.following_count),
      ]}
    />
  );
}
