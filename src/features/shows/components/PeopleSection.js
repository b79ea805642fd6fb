import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Avatar from '../../../ui/Avatar';
import HorizontalList from '../../../ui/HorizontalList';
import Section from '../../../ui/Section';
import { spacing } from '../../../ui/theme';

const AVATAR_SIZE = 64;

export default function PeopleSection({ title, people, getRole }) {
  return (
    people.length > 0 && (
      <Section title={title}>
        <HorizontalList gap={spacing.sm}>
          {people.map((person, index) => (
            // Focusable, so that a keyboard can scroll the list.
            <View key={index} accessible tabIndex={0} style={styles.person}>
              <Avatar name={person.name} url={person.photo_url} size={AVATAR_SIZE} />
              <AppText variant="secondary" color="text" align="center" style={styles.name}>
                {person.name}
              </AppText>
              <AppText variant="caption" align="center" numberOfLines={3}>
                {getRole(person)}
              </AppText>
            </View>
          ))}
        </HorizontalList>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  person: { width: 96, alignItems: 'center', gap: 2 },
  name: { marginTop: spacing.xs },
});
