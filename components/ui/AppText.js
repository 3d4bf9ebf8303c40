import { Text } from 'react-native';

import { maxFontScales, resolveColor, typography } from '../../styles';

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: resolveColor(color), textAlign: align }, style]}
      {...props}
    />
  );
}
