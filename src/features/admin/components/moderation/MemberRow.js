import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../ui/AppText';
import Avatar from '../../../../ui/Avatar';
import MediaRow from '../../../../ui/MediaRow';
import { getDisplayName } from '../../../community/getDisplayName';

export default function MemberRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MediaRow
      picture={<Avatar name={member.display_name} url={member.avatar_url} size={56} />}
      title={getDisplayName(t, member)}
      caption={t('community.followerCount', { count: member.follower_count })}
      onPress={() => navigation.navigate('Profile', { profileId: member.id })}
    >
      {Boolean(member.bio) && <AppText>{member.bio}</AppText>}
    </MediaRow>
  );
}
