import { MAX_ROUTE_NAME_LENGTH, MIN_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../ui/AppText';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import Screen from '../../ui/Screen';
import TextField from '../../ui/TextField';
import { fonts, spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useUnsavedChangesGuard } from '../../ui/useUnsavedChangesGuard';
import AddStopsButton from './components/AddStopsButton';
import RouteStop from './components/RouteStop';
import MapLinkButton from './components/MapLinkButton';
import PathOverview from './components/PathOverview';
import ShortestOrderButton from './components/ShortestOrderButton';
import { useDragReorder } from './hooks/useDragReorder';
import { useRouteMenu } from './hooks/useRouteMenu';
import { useStopEditing } from './hooks/useStopEditing';
import { useStops } from './hooks/useStops';
import { discardEdits, editRoute, submitRoute } from './routeActions';
import { selectEditableRoute } from './routeSelectors';
import { selectRouteName } from './routeText';

export default function RouteEditorScreen({ navigation, route: { params } }) {
  const { routeId } = params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const route = useSelector((state) => selectEditableRoute(state, routeId));
  const suggestedName = useSelector((state) => selectRouteName(state, { ...route, name: '' }));
  const stopList = useStops(route.stop_ids);
  const showRouteMenu = useRouteMenu();
  const { moveStop, removeStop, getMoveItems, showStopMenu } = useStopEditing(route);
  const dragProps = useDragReorder(moveStop);
  const disableGuard = useUnsavedChangesGuard(route.isSaved && route.hasDraft);
  const missingStopCount = MIN_ROUTE_STOPS - route.stop_ids.length;
  const nameError =
    route.name.trim().length > MAX_ROUTE_NAME_LENGTH
      ? t('validation.tooLong', { maximum: MAX_ROUTE_NAME_LENGTH })
      : undefined;

  // Closing with unsaved edits is possible only after the guard's Discard.
  const handleClose = useEffectEvent(() => dispatch(discardEdits(routeId)));
  useEffect(() => () => handleClose(), []);

  const changeFields = (fields) => dispatch(editRoute(routeId, fields));

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  function saveAndClose() {
    if (navigation.isFocused() && dispatch(submitRoute(route))) {
      showToast(t('routes.saved'));
      closeEditor();
    }
  }

  const header = (
    <View style={styles.section}>
      <TextField
        label={t('routes.name')}
        placeholder={suggestedName}
        value={route.name}
        error={nameError}
        characterLimit={MAX_ROUTE_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={(name) => changeFields({ name })}
        style={styles.name}
      />
      {route.stop_ids.length > 0 ? (
        <PathOverview
          stopList={stopList}
          action={
            stopList.path.length > MIN_ROUTE_STOPS && (
              <ShortestOrderButton routeId={routeId} stopList={stopList} />
            )
          }
        />
      ) : (
        <EmptyState scene="street" palette="teal" message={t('routes.noStops')} />
      )}
    </View>
  );

  const listFooter = (
    <View style={styles.section}>
      <AddStopsButton route={route} />
      {missingStopCount <= 0 && (
        <AppText variant="secondary" align="center">
          {t('routes.stopHint')}
        </AppText>
      )}
    </View>
  );

  const footer = (
    <>
      {missingStopCount > 0 && (
        <AppText variant="secondary" align="center">
          {t('routes.needsStops', { count: missingStopCount })}
        </AppText>
      )}
      <ButtonRow>
        <MapLinkButton stopList={stopList} />
        <Button
          label={t('common.save')}
          disabled={missingStopCount > 0 || Boolean(nameError)}
          onPress={saveAndClose}
        />
      </ButtonRow>
    </>
  );

  const menuButton = (route.isSaved || route.hasDraft) && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.moreActions')}
      onPress={() => showRouteMenu(route, { onChange: changeFields, onDelete: closeEditor })}
    />
  );

  return (
    <Screen
      title={t(route.isSaved ? 'routes.edit' : 'routes.new')}
      actions={menuButton}
      footer={footer}
      isScrollable={false}
    >
      <ReorderableList
        data={stopList.stops}
        keyExtractor={(stop) => stop.id}
        renderItem={({ item: stop, index }) => (
          <RouteStop
            stop={stop}
            moveItems={getMoveItems(index)}
            onPress={() => showStopMenu(stop, index)}
            onRemove={() => removeStop(index)}
          />
        )}
        {...dragProps}
        ListHeaderComponent={header}
        ListFooterComponent={listFooter}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  section: { gap: spacing.md, paddingBottom: spacing.md },
  name: { fontFamily: fonts.semibold, fontSize: 17 },
});
