import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../../i18n/useFormatters';
import AppText from '../../../../ui/AppText';
import Button from '../../../../ui/Button';
import ListGroup from '../../../../ui/ListGroup';
import ListRow from '../../../../ui/ListRow';
import { formatFieldValue, getFieldLabel } from '../../services/fieldText';

const SIDES = ['local', 'remote'];

function ConflictChoice({ conflict, onSelect }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedSide, setSelectedSide] = useState('local');
  const label = getFieldLabel(t, conflict.path);
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      <AppText variant="smallLabel" color="muted">
        {label}
      </AppText>
      <ListGroup>
        {SIDES.map((side) => (
          <ListRow
            key={side}
            role="radio"
            aria-checked={side === selectedSide}
            icon={side === selectedSide ? 'radio-button-on' : 'radio-button-off'}
            iconColor={side === selectedSide ? 'link' : 'muted'}
            title={t(`admin.conflict.side.${side}`)}
            subtitle={
              conflict[side]?.length === 0
                ? t('admin.conflict.empty')
                : formatFieldValue(t, formatters, conflict.path, conflict[side])
            }
            trailing={null}
            onPress={() => {
              setSelectedSide(side);
              onSelect(side);
            }}
          />
        ))}
      </ListGroup>
    </View>
  );
}

/** Tells of another curator's save. `conflicts` come from mergeFormValues. */
export default function ConflictReview({ conflicts, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText>{t('admin.conflict.message')}</AppText>
      {conflicts.length > 0 && <AppText>{t('admin.conflict.choose')}</AppText>}
      {conflicts.map((conflict, index) => (
        <ConflictChoice
          key={conflict.path}
          conflict={conflict}
          onSelect={(side) => onSelect(index, side)}
        />
      ))}
      <Button label={t('admin.conflict.back')} onPress={() => onClose()} />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
});
