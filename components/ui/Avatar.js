import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fonts, getAvatarGradient, resolveColor } from '../../styles';
import { getInitials, getSchoolInitials } from '../../utils/initials';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

/** Round for people and `square` for schools. Shows initials when `imageUrl` is missing or fails. */
export function Avatar({ name, imageUrl, size = 40, square = false, ringColor, style }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const shape = { width: size, height: size, borderRadius: size * (square ? 0.26 : 0.5) };
  const ring = ringColor && { borderWidth: 2, borderColor: resolveColor(ringColor) };

  return (
    <Gradient colors={getAvatarGradient(name)} style={[styles.avatar, shape, ring, style]}>
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          alt=""
          contentFit="contain"
          onError={() => setFailedUrl(imageUrl)}
          style={styles.image}
        />
      ) : (
        <AppText
          aria-hidden
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.37, lineHeight: size * 0.56 }]}
        >
          {square ? getSchoolInitials(name) : getInitials(name)}
        </AppText>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // Logos are drawn for a light ground.
  image: { width: '100%', height: '100%', backgroundColor: colors.text },
  initials: { fontFamily: fonts.bold },
});
