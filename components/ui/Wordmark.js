import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, typography } from '../../styles';
import { AppText } from './AppText';
import { Row } from './Row';

const SIZES = {
  regular: { logoSize: 28, fontSize: typography.heading.fontSize },
  large: { logoSize: 52, fontSize: typography.display.fontSize },
};

/** The same drawing as assets/logo.svg. */
export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M50 9 85.5 29.5v41L50 91 14.5 70.5v-41Z"
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={12}
        strokeLinejoin="round"
      />
      <Path d="M48 26h13v48H47V42l-11 7-6-10Z" fill={colors.text} />
    </Svg>
  );
}

/** Shows the logo alone where the name does not fit beside it. */
export function Wordmark({ size = 'regular' }) {
  const { logoSize, fontSize } = SIZES[size];
  const textStyle = [styles.text, { fontSize, lineHeight: logoSize }];

  return (
    <Row
      accessible
      wrap
      role="img"
      aria-label="FirstPick"
      style={[styles.row, { height: logoSize }]}
    >
      <Logo size={logoSize} />
      <AppText allowFontScaling={false} numberOfLines={1} style={textStyle}>
        First
        <AppText allowFontScaling={false} color="accent" style={textStyle}>
          Pick
        </AppText>
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  text: { fontFamily: typography.heading.fontFamily },
});
