import { CATALOG_LIMITS } from '@setward/domain/schemas/catalog';
import { createMatcher } from '@setward/domain/search';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../../ui/Button';
import { useDialogs } from '../../../../ui/dialogs/useDialogs';
import Notice from '../../../../ui/Notice';
import SearchField from '../../../../ui/SearchField';
import { showToast } from '../../../../ui/toast';
import { useListField } from '../../hooks/useListField';
import { resolveShowId, toLinkValues } from '../../services/formValues';
import LinkCard from './LinkCard';
import ListSection from './ListSection';
import ShowPicker from './ShowPicker';

// A studio has hundreds of links, so only some are mounted and the rest are found by search.
const LINK_PAGE_SIZE = 5;

export default function LinksSection() {
  const { t } = useTranslation();
  const { showSheet } = useDialogs();
  const { fields, prepend, removeWithUndo } = useListField('links');
  const { errors } = useFormState({ name: 'links' });
  const [text, setText] = useState('');
  const [visibleCount, setVisibleCount] = useState(LINK_PAGE_SIZE);

  const isMatch = createMatcher(text);
  const matches = fields.filter((link) => isMatch(link.show));
  const visibleLinks = new Set(matches.slice(0, visibleCount));

  async function addLink() {
    const show = await showSheet({
      title: t('admin.editor.addFirst.links'),
      isTall: true,
      renderContent: (close) => <ShowPicker onSelect={close} />,
    });
    if (!show) {
      return;
    }
    if (fields.map((link) => resolveShowId(link.show)).includes(resolveShowId(show))) {
      showToast(t('admin.links.alreadyLinked', { title: show.title }), { tone: 'info' });
    } else {
      setText('');
      prepend(toLinkValues({ show }), { focusName: 'links.0.scene_note' });
    }
  }

  return (
    <ListSection
      name="links"
      icon="film-outline"
      isEmpty={fields.length === 0}
      onAdd={fields.length < CATALOG_LIMITS.linkCount ? addLink : undefined}
    >
      {(fields.length > LINK_PAGE_SIZE || text !== '') && (
        <SearchField label={t('admin.links.search')} value={text} onChangeText={setText} />
      )}
      {fields.map(
        (link, index) =>
          (visibleLinks.has(link) || errors.links?.[index]) && (
            <LinkCard
              key={link.id}
              link={link}
              index={index}
              onRemove={() => removeWithUndo(index)}
            />
          ),
      )}
      {matches.length === 0 && <Notice message={t('catalog.noMatches')} />}
      {matches.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('admin.links.showMore', { total: matches.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + LINK_PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
