import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../../i18n/useFormatters';
import Icon from '../../../ui/Icon';
import IconButton from '../../../ui/IconButton';
import MediaRow from '../../../ui/MediaRow';
import Picture from '../../../ui/Picture';
import { colors, radii } from '../../../ui/theme';
import { deleteDraft } from '../draftActions';
import { useConfirmDraftDeletion } from '../hooks/useConfirmDraftDeletion';
import { selectPublishingProgress } from '../publishingSlice';
import PublishProgress from './PublishProgress';

export default function DraftRow({ draft }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDraftDeletion();
  const progress = useSelector((state) => selectPublishingProgress(state, draft.id));

  async function discardDraft() {
    if (await confirmDeletion()) {
      dispatch(deleteDraft(draft.id));
    }
  }

  return (
    <MediaRow
      picture={
        <Picture
          url={draft.photos[0]?.uri}
          fallback={<Icon name="document-text-outline" size={24} color="muted" />}
          style={styles.picture}
        />
      }
      title={draft.text.trim() || t('community.draft.untitled')}
      caption={formatTimeAgo(draft.updated_at)}
      action={
        !progress && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('community.draft.delete')}
            onPress={discardDraft}
          />
        )
      }
      onPress={() => navigation.navigate('Compose', { draftId: draft.id })}
    >
      {progress && <PublishProgress progress={progress} />}
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.border,
  },
});
