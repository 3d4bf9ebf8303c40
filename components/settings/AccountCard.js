import { StyleSheet, View } from 'react-native';

import { describeAccount, getAccountName } from '../../utils/accounts';
import { AppText, Avatar, HeroCard, Row } from '../ui';

/** `children`, such as badges, go below the name. */
export function AccountCard({ user, children }) {
  const name = getAccountName(user);

  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={name} size={56} ringColor="accent" />
        <View style={styles.text}>
          <AppText variant={name === user.email ? 'label' : 'subheading'}>{name}</AppText>
          <AppText variant="label" color="accent">
            {describeAccount(user)}
          </AppText>
          {user.email && user.email !== name && (
            <AppText variant="caption" color="muted">
              {user.email}
            </AppText>
          )}
        </View>
      </Row>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
