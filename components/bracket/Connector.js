import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles';

export const CONNECTOR_WIDTH = 40;
const LINE_WIDTH = 2;
const CORNER_RADIUS = 8;

const getLineColor = (isHighlighted) => ({
  borderColor: isHighlighted ? colors.accent : colors.connector,
});

/** Joins two stacked cells of equal height to the card that is centred beside them. */
export function Connector({ isUpperHighlighted, isLowerHighlighted }) {
  const isHighlighted = isUpperHighlighted || isLowerHighlighted;

  return (
    <View testID={isHighlighted ? 'highlighted-connector' : 'connector'} style={styles.connector}>
      <View style={[styles.branch, styles.upper, getLineColor(isUpperHighlighted)]} />
      <View style={[styles.branch, styles.lower, getLineColor(isLowerHighlighted)]} />
      <View style={[styles.trunk, getLineColor(isHighlighted)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { width: CONNECTOR_WIDTH },
  branch: {
    position: 'absolute',
    left: 0,
    width: '50%',
    height: '25%',
    borderRightWidth: LINE_WIDTH,
  },
  upper: { top: '25%', borderTopWidth: LINE_WIDTH, borderTopRightRadius: CORNER_RADIUS },
  lower: { top: '50%', borderBottomWidth: LINE_WIDTH, borderBottomRightRadius: CORNER_RADIUS },
  trunk: {
    position: 'absolute',
    top: '50%',
    left: CONNECTOR_WIDTH / 2 - LINE_WIDTH,
    right: 0,
    marginTop: -LINE_WIDTH / 2,
    borderTopWidth: LINE_WIDTH,
  },
});
