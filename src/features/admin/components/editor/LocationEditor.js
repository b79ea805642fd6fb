import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../../sync/hooks';
import Button from '../../../../ui/Button';
import Screen from '../../../../ui/Screen';
import { spacing } from '../../../../ui/theme';
import { useLocationEditor } from '../../hooks/useLocationEditor';
import LocationStateRow from '../LocationStateRow';
import BasicsSection from './BasicsSection';
import DetailsSection from './DetailsSection';
import EditorFooter from './EditorFooter';
import FunFactsSection from './FunFactsSection';
import LinksSection from './LinksSection';
import PhotosSection from './PhotosSection';
import PositionSection from './PositionSection';
import VisitSection from './VisitSection';

/** `initialVersion` is `{ location, links }`, and is read once. */
export default function LocationEditor({ initialVersion }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useLocationEditor(initialVersion);
  const { form, location, pendingAction } = editor;
  const isStored = location.updated_at !== null;
  return (
    <FormProvider {...form}>
      <Screen
        title={t(isStored ? 'admin.editor.editTitle' : 'admin.editor.newTitle')}
        actions={
          location.state === 'published' && (
            <Button
              variant="link"
              label={t('admin.editor.unpublish')}
              isLoading={pendingAction === 'changeState'}
              disabled={!isOnline || editor.isBusy}
              onPress={editor.unpublishLocation}
            />
          )
        }
        footer={<EditorFooter editor={editor} />}
      >
        <View style={[styles.sections, pendingAction && styles.locked]}>
          {isStored && (
            <LocationStateRow
              location={location}
              caption={t(`admin.editor.visibility.${location.state}`)}
            />
          )}
          <BasicsSection />
          <PositionSection />
          <LinksSection />
          <PhotosSection
            isPicking={editor.isPickingPhotos}
            onPickingChange={editor.setIsPickingPhotos}
          />
          <VisitSection />
          <FunFactsSection />
          <DetailsSection />
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  // A successful save resets the form, which would discard anything typed meanwhile.
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
