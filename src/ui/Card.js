import { StyleSheet, View } from 'react-native';
import { cardStyle, spacing } from './theme';

export default function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...cardStyle, padding: 14, gap: spacing.sm },
});
