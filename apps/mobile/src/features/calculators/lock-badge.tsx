import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { RADIUS, themedStyles } from '@/ui/theme';

export function LockBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('common.locked')} style={styles.badge} testID="lock-badge">
      <Icon name="lock" size={16} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { backgroundColor: colors.brandWash, borderRadius: RADIUS.control, padding: 6 },
}));
