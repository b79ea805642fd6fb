import {
  AUTO_HIDE_REPORT_COUNT,
  MAX_FOLLOWING_COUNT,
  MAX_POSTS_PER_HOUR,
} from '@setward/domain/community';
import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';

const RULE_ICONS = {
  respect: 'heart-outline',
  ownership: 'camera-outline',
  privacy: 'home-outline',
  moderation: 'shield-checkmark-outline',
};

export default function CommunityRules() {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <ListRow
            key={rule}
            icon={icon}
            title={t(`community.rules.heading.${rule}`)}
            subtitle={t(`community.rules.text.${rule}`, { reportCount: AUTO_HIDE_REPORT_COUNT })}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary">
        {t('community.rules.limits', {
          postCount: MAX_POSTS_PER_HOUR,
          followCount: MAX_FOLLOWING_COUNT,
        })}
      </AppText>
    </>
  );
}
