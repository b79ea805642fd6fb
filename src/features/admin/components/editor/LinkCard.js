import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../../ui/IconButton';
import { cardStyle, spacing } from '../../../../ui/theme';
import ShowRow from '../../../catalog/components/ShowRow';
import EditorField from './EditorField';

const EPISODE_FIELDS = ['season', 'episode'];

export default function LinkCard({ link, index, onRemove }) {
  const { t } = useTranslation();
  const { show } = link;
  const hasEpisodes = show.media_type !== 'movie' || EPISODE_FIELDS.some((name) => link[name]);
  return (
    <View role="group" aria-label={show.title} style={cardStyle}>
      <ShowRow
        show={show}
        posterWidth={40}
        action={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('admin.links.remove', { title: show.title })}
            onPress={onRemove}
          />
        }
        style={styles.show}
      />
      <View style={styles.fields}>
        <EditorField
          name={`links.${index}.scene_note`}
          label={t('admin.links.sceneNote')}
          placeholder={t('admin.links.scenePlaceholder')}
          isNote
        />
        {hasEpisodes && (
          <View style={styles.row}>
            {EPISODE_FIELDS.map((name) => (
              <View key={name} style={styles.cell}>
                <EditorField
                  name={`links.${index}.${name}`}
                  label={t(`admin.links.number.${name}`)}
                  inputMode="numeric"
                />
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  show: { borderWidth: 0 },
  fields: { gap: spacing.sm, padding: 10, paddingTop: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
