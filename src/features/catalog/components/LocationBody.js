import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import DeferredContent from '../../../ui/DeferredContent';
import Notice from '../../../ui/Notice';
import Section from '../../../ui/Section';
import FunFacts from './FunFacts';
import ShowLinkRow from './ShowLinkRow';
import TouristInfo from './TouristInfo';

export const VISIBLE_LINK_COUNT = 4;

/**
 * The story, shows, tourist information and fun facts of a location. The parent spaces them.
 *
 * @param links `[{ show, scene_note, season, episode }]`
 * @param linksPlaceholder rendered while `links` is undefined
 */
export default function LocationBody({
  location,
  links,
  linksPlaceholder,
  onShowPress,
  onSeeAllShows,
}) {
  const { t } = useTranslation();
  const showCount = location.show_count ?? links.length;
  const linkRows = links
    ?.slice(0, VISIBLE_LINK_COUNT)
    .map((link, index) => <ShowLinkRow key={link.id ?? index} link={link} onPress={onShowPress} />);
  return (
    <>
      {Boolean(location.story) && <AppText selectable>{upperFirst(location.story)}</AppText>}
      {!location.is_visitable && <Notice message={t('locations.notVisitable')} />}
      {(links?.length ?? showCount) > 0 && (
        <Section
          title={t('locations.filmedHere')}
          actionLabel={t('common.seeAll', { total: showCount })}
          onAction={showCount > VISIBLE_LINK_COUNT ? onSeeAllShows : undefined}
        >
          {linkRows?.[0] ?? linksPlaceholder}
          <DeferredContent>{linkRows?.slice(1)}</DeferredContent>
        </Section>
      )}
      <DeferredContent>
        <TouristInfo touristInfo={location.tourist_info} />
        <FunFacts facts={location.fun_facts} />
      </DeferredContent>
    </>
  );
}
