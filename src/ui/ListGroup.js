import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, colors } from './theme';

/** A card of <ListRow> elements with dividers between them. */
export default function ListGroup({ children, ...viewProps }) {
  return (
    <View style={styles.group} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...cardStyle, paddingHorizontal: 14 },
  divider: { height: 1, backgroundColor: colors.border },
});
